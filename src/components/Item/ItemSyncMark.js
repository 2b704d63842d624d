import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline, useItemSyncState } from '../../hooks/useSyncState';
import { Icon, Text } from '../ui';

// Online, a change is pending for milliseconds, and a mark would only flicker.
function PendingMark() {
  const { t } = useTranslation('item');
  if (useIsOnline()) return null;
  return (
    <View role="img" aria-label={t('sync.pending')}>
      <Icon name="upload-cloud" size={12} color="secondaryText" />
    </View>
  );
}

/**
 * Shows who won a conflict on the item, or that its changes wait for a connection.
 * @param {{itemId: string}} props
 */
export function ItemSyncMark({ itemId }) {
  const { t } = useTranslation('item');
  const { isPending, updatedBy } = useItemSyncState(itemId);
  if (!updatedBy) return isPending ? <PendingMark /> : null;
  return (
    <Text variant="caption" color="accent" numberOfLines={2} style={styles.updatedBy}>
      {t('sync.updatedBy', { name: updatedBy })}
    </Text>
  );
}

const styles = StyleSheet.create({ updatedBy: { flexShrink: 1 } });
