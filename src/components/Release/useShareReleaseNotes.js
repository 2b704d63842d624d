import { useTranslation } from 'react-i18next';

import { formatReleaseNotes } from '../../domain/releases';
import { useDevice } from '../../hooks/useDevice';
import { useProject } from '../../hooks/useProjectData';
import { useOverlay } from '../ui';
import { useReleaseItems } from './useReleaseItems';

/** Returns a function that opens the system's share sheet with the notes of `release`. */
export function useShareReleaseNotes(release) {
  const { t } = useTranslation('release');
  const { shareText } = useDevice();
  const { closeSheet, showToast } = useOverlay();
  const project = useProject();
  const items = useReleaseItems(release.id);

  return async function shareReleaseNotes() {
    const notes = formatReleaseNotes({
      title: t('notes.title', { project: project.name, name: release.name }),
      headings: { story: t('notes.story'), issue: t('notes.issue') },
      items,
      projectKey: project.key,
    });
    closeSheet();
    try {
      await shareText(notes);
    } catch {
      showToast({ message: t('notes.failed') });
    }
  };
}
