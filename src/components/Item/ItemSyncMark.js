import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConflictWinner, useIsAwaitingConnection } from '../../hooks/useSyncState';
import { Icon, Text } from '../ui';

// Every card has these marks and few show them, so the texts are looked up in separate components.

function PendingIcon() {
  const { t } = useTranslation('item');
  return (
    <View role="img" aria-label={t('sync.pending')}>
      <Icon name="upload-cloud" size={12} color="secondaryText" />
    </View>
  );
}

function UpdatedByText({ name }) {
  const { t } = useTranslation('item');
  return (
    <Text variant="caption" color="accent" numberOfLines={2} style={styles.updatedBy}>
      {t('sync.updatedBy', { name })}
    </Text>
  );
}

/**
 * Shows that the item's changes wait for a connection, and otherwise `fallback`.
 * @param {{itemId: string, fallback?: import('react').ReactNode}} props
 */
export function PendingMark({ itemId, fallback = null }) {
  return useIsAwaitingConnection(itemId) ? <PendingIcon /> : fallback;
}

/**
 * Shows who won a recent conflict on the item.
 * @param {{itemId: string}} props
 */
export function ConflictMark({ itemId }) {
  const name = useConflictWinner(itemId);
  return name ? <UpdatedByText name={name} /> : null;
}

/** @param {{itemId: string}} props */
export function ItemSyncMark({ itemId }) {
  return <PendingMark itemId={itemId} fallback={<ConflictMark itemId={itemId} />} />;
}

const styles = StyleSheet.create({ updatedBy: { flexShrink: 1 } });
