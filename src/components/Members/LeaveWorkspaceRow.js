import { useTranslation } from 'react-i18next';

import { isLastAdmin } from '../../domain/members';
import { useReturnToPicker } from '../../hooks/useReturnToPicker';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { useMemberActions } from '../../hooks/useWorkspaceMembers';
import { useWorkspace } from '../../hooks/useWorkspaces';
import { SettingsRow } from '../Settings/SettingsRow';
import { useOverlay } from '../ui';

/** @param {{member: object, members: object[]}} props `member` is the signed-in user. */
export function LeaveWorkspaceRow({ member, members }) {
  const { t } = useTranslation('members');
  const { confirm } = useOverlay();
  const { removeMember } = useMemberActions();
  const runWithToast = useRunWithToast();
  const returnToPicker = useReturnToPicker();
  const name = useWorkspace(member.workspaceId)?.name ?? t('thisWorkspace');

  async function leaveWorkspace() {
    const isConfirmed = await confirm({
      title: t('leave.title', { name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(member);
    returnToPicker();
    return t('leave.done', { name });
  }

  return (
    <SettingsRow
      isDestructive
      needsConnection
      icon="log-out"
      title={t('leave.action')}
      disabledReason={isLastAdmin(members, member) ? t('lastAdmin') : null}
      onPress={() => runWithToast(leaveWorkspace)}
    />
  );
}
