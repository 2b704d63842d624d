import { View } from 'react-native';

import { createStyles, radius, sizes } from '../../theme';
import { Icon } from '../ui';

/** Takes the position of the avatar of someone who has not joined yet. It is decorative. */
export function InviteTile() {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name="mail" size={18} color="accent" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.round,
  },
}));
