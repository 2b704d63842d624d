import { useTranslation } from 'react-i18next';

import { isLastAdmin } from '../../domain/members';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { useIsOnline } from '../../hooks/useSyncState';
import { useMemberActions } from '../../hooks/useWorkspaceMembers';
import { OfflineHint } from '../Form/OfflineHint';
import { MenuSheet, Text, useOverlay } from '../ui';

const ROLE_ICONS = { admin: 'shield', member: 'user' };

/**
 * An admin's menu for one member: the role, and removal.
 * @param {{member: object, members: object[], isSelf: boolean}} props
 */
export function MemberSheet({ member, members, isSelf }) {
  const { t } = useTranslation('members');
  const { confirm } = useOverlay();
  const { updateRole, removeMember } = useMemberActions();
  const runWithToast = useRunWithToast();
  const isOnline = useIsOnline();
  const isRoleFixed = isLastAdmin(members, member);
  const name = member.displayName;

  const confirmAction = (key) =>
    confirm({
      title: t(`${key}.title`, { name }),
      message: t(`${key}.message`),
      confirmLabel: t(`${key}.confirm`),
      isDestructive: true,
    });

  async function changeRole(role) {
    if (role === member.role || (isSelf && !(await confirmAction('demoteSelf')))) return;
    await updateRole(member, role);
    return t(`roleChanged.${role}`, { name });
  }

  async function confirmRemoveMember() {
    if (!(await confirmAction('remove'))) return;
    await removeMember(member);
    return t('remove.done', { name });
  }

  const options = [
    ...Object.entries(ROLE_ICONS).map(([role, icon]) => ({
      icon,
      title: t(`common:role.${role}`),
      subtitle: t(`rights.${role}`),
      isSelected: role === member.role,
      isDisabled: role !== member.role && (isRoleFixed || !isOnline),
      onPress: () => runWithToast(() => changeRole(role)),
    })),
    !isSelf && {
      icon: 'user-minus',
      title: t('remove.action'),
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () => runWithToast(confirmRemoveMember),
    },
  ];

  return (
    <MenuSheet title={name} subtitle={member.email} options={options}>
      {isRoleFixed ? (
        <Text variant="metadata" color="secondaryText">
          {t('lastAdmin')}
        </Text>
      ) : (
        <OfflineHint />
      )}
    </MenuSheet>
  );
}
