import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DayFeed } from '../components/Activity/DayFeed';
import { NotificationRow } from '../components/Notifications/NotificationRow';
import { ConnectionRow } from '../components/Project/ConnectionBanner';
import {
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  useIsNarrowerThan,
  useLatestCallback,
  useOverlay,
} from '../components/ui';
import { buildActivityRows } from '../domain/activity';
import { useNotifications } from '../hooks/useNotifications';
import { useOpenItemLink } from '../hooks/useOpenItemLink';

// With less room for text than this, the button's label would break the title.
const BUTTON_LABEL_MIN_WIDTH = 300;

function MarkAllReadButton({ onPress }) {
  const label = useTranslation('notifications').t('markAllRead');
  return useIsNarrowerThan(BUTTON_LABEL_MIN_WIDTH) ? (
    <IconButton icon="check" label={label} onPress={onPress} />
  ) : (
    <Button variant="link" label={label} onPress={onPress} />
  );
}

export function NotificationsScreen({ navigation, route }) {
  const { t } = useTranslation('notifications');
  const { showToast } = useOverlay();
  const { notifications, unreadCount, query, markRead, markAllRead } = useNotifications();
  const openItemLink = useOpenItemLink(route.name);
  const rows = useMemo(() => buildActivityRows(notifications), [notifications]);

  const openNotification = useLatestCallback((notification) => {
    const { projectId, itemId, commentId, itemKey, isItemDeleted } = notification;
    markRead(notification);
    if (isItemDeleted) showToast({ message: t('itemDeleted', { key: itemKey }) });
    else openItemLink({ projectId, itemId, commentId: commentId ?? undefined });
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={notifications.length > 0 ? t('unread', { count: unreadCount }) : undefined}
        onBack={() => navigation.goBack()}
        actions={unreadCount > 0 && <MarkAllReadButton onPress={markAllRead} />}
      />
      <ConnectionRow />
      <DayFeed
        label={t('title')}
        query={query}
        rows={rows}
        emptyState={{ icon: 'bell', title: t('empty.title'), message: t('empty.message') }}
        renderEntry={(notification, now) => (
          <NotificationRow notification={notification} now={now} onOpen={openNotification} />
        )}
      />
    </Screen>
  );
}
