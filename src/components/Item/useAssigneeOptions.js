import { useTranslation } from 'react-i18next';

import { UNASSIGNED } from '../../domain/filters';
import { useCurrentMember, useMembers } from '../../hooks/useProjectData';
import { sizes } from '../../theme';
import { MemberAvatar } from './MemberAvatar';

/**
 * Returns MenuSheet options for the current user, "Unassigned", then the other members by name.
 * @param {string | null} selectedValue A user id or `UNASSIGNED`.
 * @param {(value: string) => void} onSelect
 */
export function useAssigneeOptions(selectedValue, onSelect) {
  const { t } = useTranslation('item');
  const currentMember = useCurrentMember();
  const otherMembers = useMembers().filter(
    (member) => member.status === 'active' && member.userId !== currentMember?.userId
  );

  const buildOption = (value, title, subtitle) => ({
    key: value,
    title,
    subtitle,
    leading: <MemberAvatar userId={value === UNASSIGNED ? null : value} size={sizes.pill} />,
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  });

  return [
    currentMember &&
      buildOption(currentMember.userId, currentMember.displayName, t('assignee.you')),
    buildOption(UNASSIGNED, t('common:unassigned')),
    ...otherMembers.map((member) => buildOption(member.userId, member.displayName, member.email)),
  ];
}
