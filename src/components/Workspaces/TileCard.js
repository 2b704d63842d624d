import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Badge, Card, Icon, Text } from '../ui';
import { KeyTile } from './KeyTile';

const LARGE_TILE_SIZE = 64;

/**
 * A workspace or a project, as a card that opens it.
 * @param {object} props Also takes the props of Touchable.
 * @param {string} props.tileText
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string | null} [props.badge]
 * @param {string} [props.icon]
 * @param {boolean} [props.isLarge] For a tablet's grid.
 */
export function TileCard({
  tileText,
  title,
  subtitle,
  badge,
  icon = 'chevron-right',
  isLarge,
  ...props
}) {
  return (
    <Card
      label={[title, subtitle, badge].filter(Boolean).join(', ')}
      style={[styles.card, isLarge && styles.largeCard]}
      {...props}>
      <KeyTile text={tileText} size={isLarge ? LARGE_TILE_SIZE : undefined} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="section" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {badge ? <Badge label={badge} tone="amber" /> : null}
        </View>
        {subtitle ? (
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon name={icon} />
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
  largeCard: { gap: spacing.lg, padding: spacing.xl },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
