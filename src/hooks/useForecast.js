import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useReleaseSummary } from '../components/Release/useReleaseItems';
import { calculateForecast } from '../domain/forecast';
import { getVelocitySprints } from '../domain/progress';
import { useFormatDate } from './useFormatDate';
import { useRelease, useSprints, useToday } from './useProjectData';

/** Returns a release's forecast from local records, so it follows an edit at once, offline too. */
export function useForecast(releaseId) {
  const { donePoints, totalPoints } = useReleaseSummary(releaseId);
  const isReleased = useRelease(releaseId)?.state === 'released';
  const sprints = useSprints();
  const today = useToday();
  return useMemo(
    () =>
      calculateForecast({
        remainingPoints: totalPoints - donePoints,
        sprints: getVelocitySprints(sprints),
        today,
        isReleased,
      }),
    [totalPoints, donePoints, sprints, today, isReleased]
  );
}

/** Returns "Likely by 5 Feb", or null when the release has no forecast. */
export function useForecastLabel(releaseId) {
  const { t } = useTranslation('analytics');
  const formatDate = useFormatDate();
  const { likelyDate } = useForecast(releaseId);
  return likelyDate && t('forecast.likelyBy', { date: formatDate(likelyDate) });
}
