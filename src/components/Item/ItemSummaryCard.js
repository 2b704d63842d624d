import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenItem } from '../../hooks/useOpenItem';
import { useItem, useItemKey, useSprint } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { Card, Text, Touchable, useIsNarrowerThan } from '../ui';
import { CommentCount } from './CommentCount';
import { ItemSyncMark } from './ItemSyncMark';
import { StatusBadge } from './StatusBadge';
import { TypeIcon } from './TypeIcon';

// With less room for text than this, the status goes under the title instead of beside it.
const SIDE_STATUS_MIN_WIDTH = 300;

/**
 * An item of any type in a list: it opens Item Detail, and its status changes in place.
 * @param {object} props
 * @param {object} props.item
 * @param {import('react').ReactNode} [props.title] Drawn instead of the plain title.
 * @param {import('react').ReactNode} [props.keyText] Drawn instead of the plain key.
 * @param {import('react').ReactNode} [props.excerpt] Drawn under the title.
 */
export function ItemSummaryCard({ item, title = item.title, keyText, excerpt }) {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const itemKey = useItemKey(item);
  const story = useItem(item.parentId);
  const sprint = useSprint(item.sprintId);
  const isStacked = useIsNarrowerThan(SIDE_STATUS_MIN_WIDTH);
  const context = story?.title ?? sprint?.name;
  return (
    <Card testID="item-summary" style={[styles.card, !isStacked && styles.row]}>
      <Touchable
        label={[item.title, `${t(`type.${item.type}`)} ${itemKey}`, context]
          .filter(Boolean)
          .join(', ')}
        onPress={() => openItem(item.id)}
        style={[styles.summary, !isStacked && styles.summaryInRow]}>
        <Text variant="cardTitle" numberOfLines={3}>
          {title}
        </Text>
        {excerpt ? (
          <Text variant="metadata" color="secondaryText" numberOfLines={2}>
            {excerpt}
          </Text>
        ) : null}
        <View style={styles.details}>
          <TypeIcon type={item.type} />
          <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.context}>
            {keyText ?? itemKey}
            {context ? ` · ${context}` : null}
          </Text>
          <CommentCount item={item} />
        </View>
        <ItemSyncMark itemId={item.id} />
      </Touchable>
      <View style={isStacked ? styles.statusBelow : styles.status}>
        <StatusBadge item={item} isEditable />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  row: { flexDirection: 'row' },
  summaryInRow: { flex: 1 },
  summary: {
    alignItems: 'flex-start',
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  details: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  context: { flexShrink: 1 },
  status: { paddingTop: spacing.md, paddingRight: spacing.md },
  statusBelow: { alignItems: 'flex-start', paddingLeft: spacing.lg, paddingBottom: spacing.md },
});
