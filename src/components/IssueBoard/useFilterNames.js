import { useTranslation } from 'react-i18next';

import { useAssigneeFilterName } from '../Item/useAssigneeFilterName';

/**
 * Names the values of an IssueFilter. A part that is off has the name null.
 * @returns {{severity: string | null, assignee: string | null}}
 */
export function useFilterNames({ severity, assignee }) {
  const { t } = useTranslation();
  const assigneeName = useAssigneeFilterName(assignee);
  return { severity: severity && t(`severity.${severity}`), assignee: assignee && assigneeName };
}
