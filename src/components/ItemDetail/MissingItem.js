import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useProjectStatus } from '../../hooks/useProjectData';
import { useSyncClient } from '../../hooks/useSyncClient';
import { useIsOnline, useUnsavedTexts } from '../../hooks/useSyncState';
import { selectConnectionStatus } from '../../store/selectors';
import { spacing } from '../../theme';
import { UnsavedTextCard } from '../Sync/UnsavedTextCard';
import { EmptyState, SkeletonList } from '../ui';

const ICONS = { deleted: 'trash-2', offline: 'cloud-off', unavailable: 'slash' };

/**
 * Returns why the item is missing, or null until that is known. A link or a notification can be
 * newer than the cached project, so only a pull shows that its item was deleted.
 */
function useMissingReason() {
  const sync = useSyncClient();
  const projectStatus = useProjectStatus();
  const isOnline = useIsOnline();
  const [hasPulled, setHasPulled] = useState(false);

  useEffect(() => {
    if (!isOnline) return;
    sync
      .refresh()
      .then(() => setHasPulled(selectConnectionStatus(sync.store.getState()) === 'online'));
  }, [sync, isOnline]);

  if (projectStatus === 'loading') return null;
  if (projectStatus === 'removed') return 'unavailable';
  if (!hasPulled) return isOnline ? null : 'offline';
  return projectStatus === 'ready' ? 'deleted' : 'offline';
}

/**
 * Stands in for an item that is not in the project, with any text of the user's that was not saved.
 * @param {{itemId?: string, onBack: () => void}} props
 */
export function MissingItem({ itemId, onBack }) {
  const { t } = useTranslation('item');
  const reason = useMissingReason();
  const unsavedTexts = useUnsavedTexts().filter(
    (text) => itemId && (text.itemId ?? text.drafts[0].fields.itemId) === itemId
  );
  if (!reason) return <SkeletonList rowCount={3} />;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {unsavedTexts.map((unsavedText) => (
        <UnsavedTextCard key={unsavedText.id} unsavedText={unsavedText} />
      ))}
      <EmptyState
        icon={ICONS[reason]}
        title={t(`missing.${reason}.title`)}
        message={t(`missing.${reason}.message`)}
        action={{ label: t('missing.back'), onPress: onBack }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
