import { StyleSheet, View } from 'react-native';

import { radius, sizes, useTheme } from '../../theme';
import { Icon } from '../ui';

/**
 * A tinted icon, for the `leading` prop of an OptionRow.
 * @param {{icon: string, tone: string}} props
 */
export function ToneTile({ icon, tone }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={18} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.smallCard,
  },
});
