import { getRecordedDays } from '../../domain/burndown';

/** Returns the text summary of a burndown's latest day. */
export function describeBurndown(burndown, t) {
  const { remainingPoints: count, idealPoints } = getRecordedDays(burndown).at(-1);
  if (idealPoints === null) return t('analytics:burndown.summaryWithoutIdeal', { count });
  const difference = count - Math.round(idealPoints);
  const paceKey = difference > 0 ? 'behind' : 'ahead';
  const pace = t(`sprint:burndown.${difference === 0 ? 'onTrack' : paceKey}`, {
    count: Math.abs(difference),
  });
  return t('sprint:burndown.summary', { count, pace });
}
