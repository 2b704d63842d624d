import { useTranslation } from 'react-i18next';

import { useProjectActions } from '../../hooks/useProjectActions';
import { useIsAdmin, useRelease } from '../../hooks/useProjectData';
import { useIsOnline } from '../../hooks/useSyncState';
import { SheetNote } from '../Timebox/SheetNote';
import { useConfirmDelete } from '../Timebox/useConfirmDelete';
import { useOpenForm } from '../Timebox/useOpenForm';
import { useSheetRecord } from '../Timebox/useSheetRecord';
import { OptionRow, SheetContent, useOverlay } from '../ui';
import { MarkReleasedSheet } from './MarkReleasedSheet';
import { NewReleaseButton } from './NewReleaseButton';
import { useReleaseSummary } from './useReleaseItems';
import { useReleaseSubtitle } from './useReleaseSubtitle';
import { useShareReleaseNotes } from './useShareReleaseNotes';

/**
 * The actions that the release's state and the user's role allow.
 * @param {{releaseId: string}} props
 */
export function ReleaseMenuSheet({ releaseId }) {
  const { t } = useTranslation('release');
  const { openSheet } = useOverlay();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const release = useSheetRecord(useRelease(releaseId));
  const subtitle = useReleaseSubtitle(release);
  const { doneCount } = useReleaseSummary(releaseId);
  const openForm = useOpenForm('ReleaseForm');
  const shareReleaseNotes = useShareReleaseNotes(release);
  const confirmDelete = useConfirmDelete('release', useProjectActions().deleteRelease);
  const isOpen = release.state === 'open';

  return (
    <SheetContent title={release.name} subtitle={subtitle}>
      {!isOnline && (isOpen || isAdmin) && <SheetNote icon="cloud-off" text={t('menu.offline')} />}
      {isOpen && (
        <OptionRow
          icon="check-circle"
          title={t('markReleased.action')}
          subtitle={t('markReleased.hint')}
          isDisabled={!isOnline}
          onPress={() => openSheet(<MarkReleasedSheet releaseId={releaseId} />)}
        />
      )}
      <OptionRow
        icon="share"
        title={t('notes.action')}
        subtitle={t('notes.hint', { count: doneCount })}
        isDisabled={doneCount === 0}
        onPress={shareReleaseNotes}
      />
      <OptionRow
        icon="edit-2"
        title={t('form.editTitle')}
        subtitle={t('menu.editHint')}
        onPress={() => openForm({ releaseId })}
      />
      {isAdmin && (
        <OptionRow
          isDestructive
          icon="trash-2"
          title={t('delete.action')}
          subtitle={t('delete.hint')}
          isDisabled={!isOnline}
          onPress={() => confirmDelete(release, t('delete.message'))}
        />
      )}
      <NewReleaseButton />
    </SheetContent>
  );
}
