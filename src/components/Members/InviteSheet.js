import { useTranslation } from 'react-i18next';

import { useInviteActions } from '../../hooks/useInvites';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { useIsOnline } from '../../hooks/useSyncState';
import { OfflineHint } from '../Form/OfflineHint';
import { MenuSheet, useOverlay } from '../ui';
import { InviteCodeSheet } from './InviteCodeSheet';

/** An admin's menu for one pending invite. */
export function InviteSheet({ invite }) {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  const { confirm, openSheet } = useOverlay();
  const { resendInvite, deleteInvite } = useInviteActions();
  const runWithToast = useRunWithToast();
  const isOnline = useIsOnline();
  const { id, email, invitedByName } = invite;

  async function resendCode() {
    openSheet(<InviteCodeSheet invite={await resendInvite(id)} />);
  }

  async function revokeInvite() {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message', { email }),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteInvite(id);
    return t('revoke.done');
  }

  const options = [
    {
      icon: 'send',
      title: t('resend'),
      subtitle: t('resendHint'),
      isDisabled: !isOnline,
      onPress: () => runWithToast(resendCode),
    },
    {
      icon: 'x-circle',
      title: t('revoke.action'),
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () => runWithToast(revokeInvite),
    },
  ];

  return (
    <MenuSheet title={email} subtitle={t('invitedBy', { name: invitedByName })} options={options}>
      <OfflineHint />
    </MenuSheet>
  );
}
