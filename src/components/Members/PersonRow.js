import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Badge, Card, Icon, Text } from '../ui';

/**
 * A member or an invite. Without `onPress` it is read-only.
 * @param {object} props
 * @param {import('react').ReactNode} props.leading
 * @param {string} props.title
 * @param {string} props.subtitle
 * @param {{label: string, tone: string}} [props.badge]
 * @param {() => void} [props.onPress]
 */
export function PersonRow({ leading, title, subtitle, badge, onPress }) {
  const label = [title, subtitle, badge?.label].filter(Boolean).join(', ');
  const accessibilityProps = onPress ? { label } : { accessible: true, 'aria-label': label };
  return (
    <Card onPress={onPress} style={styles.card} {...accessibilityProps}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text
            variant="cardTitle"
            numberOfLines={title.includes(' ') ? 2 : 1}
            style={styles.title}>
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text variant="metadata" color="secondaryText" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {onPress && <Icon name="more-horizontal" size={18} color="secondaryText" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
