import { useTranslation } from 'react-i18next';

import { useOverlay } from '../ui';
import { InviteSheet } from './InviteSheet';
import { InviteTile } from './InviteTile';
import { PersonRow } from './PersonRow';
import { useInviteExpiry } from './useInviteExpiry';

/** @param {{invite: object, canManage: boolean}} props */
export function InviteRow({ invite, canManage }) {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  const { openSheet } = useOverlay();
  const expiry = useInviteExpiry(invite);

  return (
    <PersonRow
      leading={<InviteTile />}
      title={invite.email}
      subtitle={expiry}
      badge={invite.isExpired ? { label: t('expired'), tone: 'red' } : undefined}
      onPress={canManage ? () => openSheet(<InviteSheet invite={invite} />) : undefined}
    />
  );
}
