import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConflictWinner, useIsAwaitingConnection } from '../../hooks/useSyncState';
import { Icon, Text } from '../ui';

// Every card has these marks and few show them, so the texts are looked up in separate components.

/** Shows that an item's changes wait for a connection. */
export function PendingIcon() {
  const { t } = useTranslation('item');
  return (
    <View role="img" aria-label={t('sync.pending')}>
      <Icon name="upload-cloud" size={12} color="secondaryText" />
    </View>
  );
}

function UpdatedByText({ name, ...props }) {
  const { t } = useTranslation('item');
  return (
    <Text variant="caption" color="accent" numberOfLines={2} style={styles.updatedBy} {...props}>
      {t('sync.updatedBy', { name })}
    </Text>
  );
}

/**
 * Shows who won a recent conflict on the item.
 * @param {{itemId: string}} props Also takes the props of Text.
 */
export function ConflictMark({ itemId, ...props }) {
  const name = useConflictWinner(itemId);
  return name ? <UpdatedByText name={name} {...props} /> : null;
}

/** @param {{itemId: string}} props */
export function ItemSyncMark({ itemId }) {
  return useIsAwaitingConnection(itemId) ? <PendingIcon /> : <ConflictMark itemId={itemId} />;
}

const styles = StyleSheet.create({ updatedBy: { flexShrink: 1 } });
