import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenItem } from '../../hooks/useOpenItem';
import { useItem, useItemKey, useSprint } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { Card, Text, Touchable } from '../ui';
import { CommentCount } from './CommentCount';
import { ItemSyncMark } from './ItemSyncMark';
import { StatusBadge } from './StatusBadge';
import { TypeIcon } from './TypeIcon';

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
  const context = story?.title ?? sprint?.name;
  return (
    <Card testID="item-summary" style={styles.card}>
      <Touchable
        label={[item.title, `${t(`type.${item.type}`)} ${itemKey}`, context]
          .filter(Boolean)
          .join(', ')}
        onPress={() => openItem(item.id)}
        style={styles.summary}>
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
      <View style={styles.status}>
        <StatusBadge item={item} isEditable />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', padding: 0 },
  summary: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  details: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  context: { flexShrink: 1 },
  status: { paddingTop: spacing.md, paddingRight: spacing.md },
});
