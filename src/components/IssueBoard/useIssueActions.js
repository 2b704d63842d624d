import { useTranslation } from 'react-i18next';

import { getAllowedStatuses } from '../../domain/status';
import { useChangeStatus } from '../../hooks/useChangeStatus';
import { PlanSheet } from '../Plan/PlanSheet';
import { useOverlay } from '../ui';

/**
 * Returns a function that lists an issue's moves to the other three statuses, and "Plan to…". Its
 * menu and its accessibility actions both offer them.
 * @returns {(issue: object) => {label: string, status?: string, onPress: () => void}[]}
 */
export function useIssueActions() {
  const { t } = useTranslation('board');
  const { openSheet } = useOverlay();
  const changeStatus = useChangeStatus();

  return function listIssueActions(issue) {
    const moves = getAllowedStatuses('issue')
      .filter((status) => status !== issue.status)
      .map((status) => ({
        label: t('move.toColumn', { column: t(`common:status.${status}`) }),
        status,
        onPress: () => changeStatus(issue.id, status),
      }));
    const openPlanSheet = () => openSheet(<PlanSheet itemIds={[issue.id]} />);
    return [...moves, { label: t('planTo'), onPress: openPlanSheet }];
  };
}
