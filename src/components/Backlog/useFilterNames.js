import { useTranslation } from 'react-i18next';

import { useAssigneeFilterName } from '../Item/useAssigneeFilterName';

/**
 * Returns the name of each filter's value, or null for a filter that is off.
 * @param {import('../../domain/backlog').BacklogFilters} filters
 * @returns {{assignee: string | null, isUnestimated: string | null}}
 */
export function useFilterNames({ assignee, isUnestimated }) {
  const { t } = useTranslation('backlog');
  const assigneeName = useAssigneeFilterName(assignee);
  return {
    assignee: assignee === null ? null : assigneeName,
    isUnestimated: isUnestimated ? t('filter.unestimated') : null,
  };
}
