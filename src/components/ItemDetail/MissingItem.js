import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useProjectStatus } from '../../hooks/useProjectData';
import { useUnsavedTexts } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { UnsavedTextCard } from '../Sync/UnsavedTextCard';
import { EmptyState, SkeletonList } from '../ui';

/**
 * Stands in for an item that is not in the project, with any text of the user's that was not saved.
 * @param {{itemId: string, onBack: () => void}} props
 */
export function MissingItem({ itemId, onBack }) {
  const { t } = useTranslation('item');
  const projectStatus = useProjectStatus();
  const unsavedTexts = useUnsavedTexts(itemId);
  if (projectStatus === 'loading') return <SkeletonList rowCount={3} />;

  const reason = projectStatus === 'ready' ? 'deleted' : 'unavailable';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {unsavedTexts.map((unsavedText) => (
        <UnsavedTextCard key={unsavedText.id} unsavedText={unsavedText} />
      ))}
      <EmptyState
        icon={reason === 'deleted' ? 'trash-2' : 'slash'}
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
