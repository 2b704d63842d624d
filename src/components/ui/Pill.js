import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.touchTarget - sizes.pill) / 2;

/**
 * A rounded control for a view, a filter or a field's value.
 * @param {object} props Also takes the props of Touchable.
 * @param {string} props.label
 * @param {string} [props.accessibilityLabel] Defaults to `label`.
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.leading] Drawn before the label, such as an avatar.
 * @param {string} [props.tone] A key of the theme's `tones`.
 * @param {boolean} [props.isSelected]
 * @param {boolean} [props.hasChevron]
 * @param {number} [props.maxFontScale] For a pill that must share its row.
 */
export function Pill({
  label,
  accessibilityLabel = label,
  icon,
  leading,
  tone,
  isSelected,
  hasChevron,
  maxFontScale = 2,
  style,
  ...props
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const contentColor = isSelected ? { color: 'onPrimary' } : { tone };
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={[
        styles.pill,
        leading && styles.withLeading,
        tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].fill },
        isSelected && styles.selected,
        style,
      ]}
      {...props}>
      {leading}
      {icon && <Icon name={icon} size={15} {...contentColor} />}
      <Text
        variant="control"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
        {...contentColor}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={15} {...contentColor} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    minHeight: sizes.pill,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  withLeading: { paddingLeft: spacing.xs },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
