import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline, useItemSyncState } from '../../hooks/useSyncState';
import { Icon, Text } from '../ui';

/**
 * Shows that the item's changes wait for a connection, and otherwise `fallback`.
 * @param {{itemId: string, fallback?: import('react').ReactNode}} props
 */
export function PendingMark({ itemId, fallback = null }) {
  const { t } = useTranslation('item');
  const { isPending } = useItemSyncState(itemId);
  const isOnline = useIsOnline();
  // Online, a change is pending for milliseconds, and a mark would only flicker.
  if (!isPending || isOnline) return fallback;
  return (
    <View role="img" aria-label={t('sync.pending')}>
      <Icon name="upload-cloud" size={12} color="secondaryText" />
    </View>
  );
}

/**
 * Shows who won a recent conflict on the item.
 * @param {{itemId: string}} props
 */
export function ConflictMark({ itemId }) {
  const { t } = useTranslation('item');
  const { updatedBy } = useItemSyncState(itemId);
  if (!updatedBy) return null;
  return (
    <Text variant="caption" color="accent" numberOfLines={2} style={styles.updatedBy}>
      {t('sync.updatedBy', { name: updatedBy })}
    </Text>
  );
}

/** @param {{itemId: string}} props */
export function ItemSyncMark({ itemId }) {
  return <PendingMark itemId={itemId} fallback={<ConflictMark itemId={itemId} />} />;
}

const styles = StyleSheet.create({ updatedBy: { flexShrink: 1 } });
