import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Badge, Card, Icon, Text } from '../ui';
import { KeyTile } from './KeyTile';

/**
 * A workspace or a project, as a card that opens it.
 * @param {object} props Also takes the props of Touchable.
 * @param {string} props.tileText
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string | null} [props.badge]
 * @param {string} [props.icon]
 */
export function TileCard({ tileText, title, subtitle, badge, icon = 'chevron-right', ...props }) {
  return (
    <Card
      label={[title, subtitle, badge].filter(Boolean).join(', ')}
      style={styles.card}
      {...props}>
      <KeyTile text={tileText} />
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {badge ? <Badge label={badge} tone="amber" /> : null}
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
  texts: { flex: 1 },
});
