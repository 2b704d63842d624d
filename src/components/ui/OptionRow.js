import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One choice or action in a sheet or a settings list.
 * @param {object} props Also takes the props of Touchable.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.leading] Drawn instead of the icon.
 * @param {import('react').ReactNode} [props.trailing]
 * @param {boolean} [props.isSelected]
 * @param {boolean} [props.isDestructive]
 */
export function OptionRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isSelected,
  isDestructive,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selected, style]}
      {...props}>
      {leading}
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} size={18} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="cardTitle" color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {isSelected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    minHeight: sizes.control + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.amber.fill },
  iconTile: {
    width: sizes.pill,
    height: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.smallCard,
    backgroundColor: colors.fill,
  },
  destructiveTile: { backgroundColor: tones.red.fill },
  texts: { flex: 1 },
}));
