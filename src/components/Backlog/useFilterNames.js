import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useProjectData';

/**
 * Returns the name of each filter's value, or null for a filter that is off.
 * @param {import('../../domain/backlog').BacklogFilters} filters
 * @returns {{assignee: string | null, isUnestimated: string | null}}
 */
export function useFilterNames({ assignee, isUnestimated }) {
  const { t } = useTranslation('backlog');
  const member = useMember(assignee);
  const fallbackName = t(
    assignee === 'unassigned' ? 'common:unassigned' : 'item:assignee.formerMember'
  );
  return {
    assignee: assignee === null ? null : (member?.displayName ?? fallbackName),
    isUnestimated: isUnestimated ? t('filter.unestimated') : null,
  };
}
