import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** A translucent button on a banner gradient. Takes `icon` and the props of Touchable. */
export function BannerButton({ icon, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} size={16} color="onPrimary" />
      <Text weight="bold" color="onPrimary">
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: isDark ? colors.primary : colors.onPrimaryFill,
  },
}));
