import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotifications } from '../../hooks/useNotifications';
import { IconButton } from '../ui';

export const NotificationBell = memo(function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { unreadCount } = useNotifications();
  return (
    <IconButton
      icon="bell"
      label={t('bell', { count: unreadCount })}
      hasIndicator={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
});
