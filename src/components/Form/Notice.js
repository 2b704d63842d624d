import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Icon, Text } from '../ui';

/**
 * A tinted paragraph that says what an action did or will do.
 * @param {{icon: string, tone: string, message: string}} props
 */
export function Notice({ icon, tone, message }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text tone={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
