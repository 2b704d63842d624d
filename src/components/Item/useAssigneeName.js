import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useProjectData';

/** Returns the text that names the assignee of `item`. A finished item can keep a former member. */
export function useAssigneeName(item) {
  const { t } = useTranslation('item');
  const member = useMember(item.assigneeId);
  if (member) return member.displayName;
  return t(item.assigneeId ? 'assignee.formerMember' : 'common:unassigned');
}
