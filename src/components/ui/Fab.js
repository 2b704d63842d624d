import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * The floating "+" button. A list under it needs `sizes.fabClearance` plus the bottom inset.
 * @param {{label: string, onPress: () => void}} props
 */
export const Fab = memo(function Fab(props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable style={[styles.fab, { bottom: insets.bottom + spacing.lg }]} {...props}>
      <Gradient style={styles.gradient}>
        <Icon name="plus" size={28} color="onPrimary" />
      </Gradient>
    </Touchable>
  );
});

const useStyles = createStyles(({ shadows }) => ({
  fab: {
    position: 'absolute',
    right: spacing.xl,
    borderRadius: radius.banner,
    boxShadow: shadows.fab,
  },
  gradient: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.banner,
  },
}));
