import { useTranslation } from 'react-i18next';

import { validateDateRange } from '../../domain/dateRange';
import { getNextSequenceNumber } from '../../domain/sequenceNumber';
import { getDefaultSprintDates } from '../../domain/sprints';
import { LIMITS, validateGoal, validateName } from '../../domain/validation';
import { useSprint, useSprints, useToday } from '../../hooks/useProjectData';
import { useFormValues } from '../Form/useFormValues';

/**
 * Holds the values of Sprint Form, starting from the sprint or from the defaults of a new one.
 * @param {string} [sprintId]
 */
export function useSprintForm(sprintId) {
  const { t } = useTranslation('sprint');
  const sprint = useSprint(sprintId);
  const sprints = useSprints();
  const today = useToday();

  function getInitialValues() {
    if (sprint) {
      const { name, goal, startDate, endDate } = sprint;
      return { name, goal, startDate, endDate };
    }
    const number = getNextSequenceNumber(sprints.map(({ name }) => name));
    const dates = getDefaultSprintDates(sprints, today);
    return { name: t('defaultName', { number }), goal: '', ...dates };
  }

  function getSprintError() {
    if (sprintId && !sprint) return t('form.deleted');
    return sprint?.state === 'closed' ? t('form.closed') : null;
  }

  const form = useFormValues(getInitialValues);
  const { fields } = form;
  const translateError = (key) => key && t(`common:validation.${key}`);
  const errors = {
    name: translateError(validateName(fields.name)),
    goal: translateError(validateGoal(fields.goal)),
    record: getSprintError(),
  };

  return {
    ...form,
    errors,
    isValid: !Object.values(errors).some(Boolean) && !validateDateRange(fields, LIMITS.sprintDays),
  };
}
