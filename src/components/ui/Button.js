import { ActivityIndicator, StyleSheet } from 'react-native';

import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onAlert',
  link: 'accent',
};

/**
 * @param {object} props Also takes the props of Touchable.
 * @param {string} props.label
 * @param {keyof typeof CONTENT_COLORS} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isCompact] 44 dp high instead of 52.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  // A dimmed gradient leaves its label unreadable on a dark background.
  const styleVariant = variant === 'primary' && props.isDisabled ? 'secondary' : variant;
  const color = CONTENT_COLORS[styleVariant];
  const isSmall = isCompact || variant === 'link';
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, styles[styleVariant], style]}
      {...props}>
      {styleVariant === 'primary' && <Gradient style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isSmall ? 'body' : 'cardTitle'}
        weight="bold"
        color={color}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    maxWidth: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.fill },
  danger: { backgroundColor: colors.alert },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
