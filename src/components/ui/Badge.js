import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A small tinted label. `tone` is a key of the theme's `tones`.
 * @param {{label: string, tone?: string, icon?: string, hasChevron?: boolean, style?: object}} props
 */
export function Badge({ label, tone = 'neutral', icon, hasChevron, style }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }, style]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={12} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
