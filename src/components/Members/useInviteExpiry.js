import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

/** Returns "Expires 17 Jan" or "Expired 3 Jan", in the device's time zone. */
export function useInviteExpiry({ expiresAt, isExpired }) {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  return t(isExpired ? 'expiredOn' : 'expiresOn', { date: format(new Date(expiresAt), 'd MMM') });
}
