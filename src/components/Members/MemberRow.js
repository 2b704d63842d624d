import { useTranslation } from 'react-i18next';

import { sizes } from '../../theme';
import { useOverlay } from '../ui';
import { MemberSheet } from './MemberSheet';
import { PersonAvatar } from './PersonAvatar';
import { PersonRow } from './PersonRow';

/** @param {{member: object, members: object[], isSelf: boolean, canManage: boolean}} props */
export function MemberRow({ member, members, isSelf, canManage }) {
  const { t } = useTranslation('members');
  const { openSheet } = useOverlay();
  const { displayName, email, role } = member;
  const openMenu = () =>
    openSheet(<MemberSheet member={member} members={members} isSelf={isSelf} />);

  return (
    <PersonRow
      leading={<PersonAvatar person={member} team={members} size={sizes.touchTarget} />}
      title={isSelf ? t('self', { name: displayName }) : displayName}
      subtitle={email}
      badge={{ label: t(`common:role.${role}`), tone: role === 'admin' ? 'amber' : 'neutral' }}
      onPress={canManage ? openMenu : undefined}
    />
  );
}
