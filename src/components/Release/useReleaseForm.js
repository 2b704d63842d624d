import { useTranslation } from 'react-i18next';

import { validateDateRange } from '../../domain/dateRange';
import { getSuggestedDueDate } from '../../domain/releases';
import { getNextSequenceNumber } from '../../domain/sequenceNumber';
import { LIMITS, validateName } from '../../domain/validation';
import { useRelease, useReleases, useToday } from '../../hooks/useProjectData';
import { useFormValues } from '../Form/useFormValues';

/**
 * Holds the values of Release Form, starting from the release or from the defaults of a new one.
 * @param {string} [releaseId]
 */
export function useReleaseForm(releaseId) {
  const { t } = useTranslation('release');
  const release = useRelease(releaseId);
  const releases = useReleases();
  const today = useToday();

  function getInitialValues() {
    if (release) {
      const { name, startDate, dueDate } = release;
      return { name, startDate, dueDate };
    }
    const number = getNextSequenceNumber(releases.map(({ name }) => name));
    return { name: t('defaultName', { number }), startDate: today, dueDate: null };
  }

  const form = useFormValues(getInitialValues);
  const { name, startDate, dueDate } = form.fields;
  const range = { startDate, endDate: dueDate };
  const nameErrorKey = validateName(name);
  const errors = {
    name: nameErrorKey && t(`common:validation.${nameErrorKey}`),
    record: releaseId && !release ? t('form.deleted') : null,
  };

  return {
    ...form,
    range,
    updateRange: (next) => form.updateValues({ startDate: next.startDate, dueDate: next.endDate }),
    suggestedDueDate: getSuggestedDueDate(startDate, today),
    errors,
    isValid: !errors.name && !errors.record && !validateDateRange(range, LIMITS.releaseDays),
  };
}
