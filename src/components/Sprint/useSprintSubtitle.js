import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../domain/dates';

/** Returns "Active · 4 – 15 Jan", or undefined without a sprint. */
export function useSprintSubtitle(sprint) {
  const { t } = useTranslation('sprint');
  if (!sprint) return undefined;
  return `${t(`state.${sprint.state}`)} · ${formatDateRange(sprint.startDate, sprint.endDate)}`;
}
