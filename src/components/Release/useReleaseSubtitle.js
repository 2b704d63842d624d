import { useTranslation } from 'react-i18next';

import { getDaysBetween, getDateInZone } from '../../domain/dates';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useProject, useToday } from '../../hooks/useProjectData';

/** Returns "Due 12 Feb", "Released 5 Feb" or the like, or undefined without a release. */
export function useReleaseSubtitle(release) {
  const { t } = useTranslation('release');
  const project = useProject();
  const today = useToday();
  const formatDate = useFormatDate();
  if (!release || !project) return undefined;

  const { state, dueDate, releasedAt } = release;
  if (state === 'released') {
    return t('subtitle.released', {
      date: formatDate(getDateInZone(project.timeZone, releasedAt)),
    });
  }
  if (dueDate === null) return t('subtitle.undated');
  const overdueDayCount = getDaysBetween(dueDate, today);
  if (overdueDayCount > 0) return t('subtitle.overdue', { count: overdueDayCount });
  return t('subtitle.due', { date: formatDate(dueDate) });
}
