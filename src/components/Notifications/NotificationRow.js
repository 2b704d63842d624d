import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFirstName } from '../../domain/names';
import { useMembers } from '../../hooks/useProjectData';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { formatAge } from '../Activity/formatAge';
import { PersonAvatar } from '../Members/PersonAvatar';
import { Badge, Card, Icon, Text } from '../ui';

const KIND_APPEARANCE = {
  mention: { icon: 'at-sign', tone: 'amber' },
  assigned: { icon: 'user-check', tone: 'blue' },
};

/** @param {{notification: object, now: number, onOpen: (notification: object) => void}} props */
export const NotificationRow = memo(function NotificationRow({ notification, now, onOpen }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { tones } = useTheme();
  const { kind, read, actorName, itemKey, itemTitle, isItemDeleted, excerpt } = notification;
  const members = useMembers();
  const actor = {
    userId: notification.actorId,
    displayName: actorName,
    avatarUrl: notification.actorAvatarUrl,
  };
  const { icon, tone } = KIND_APPEARANCE[kind];
  const verb = t(`verb.${kind}`);
  const details = [itemKey, notification.projectName, formatAge(t, notification.at, now)];
  const labelParts = [
    !read && t('isUnread'),
    `${actorName} ${verb} ${itemTitle}`,
    excerpt,
    isItemDeleted && t('deleted'),
    ...details,
  ];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(notification)}
      style={[styles.card, read && styles.read]}>
      <View style={styles.avatar}>
        <PersonAvatar person={actor} team={members} size={40} />
        <View style={[styles.kind, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={11} tone={tone} />
        </View>
      </View>
      <View style={styles.texts}>
        <Text numberOfLines={3}>
          <Text weight="extrabold">{getFirstName(actorName)}</Text> {verb}{' '}
          <Text weight="bold">{itemTitle}</Text>
        </Text>
        {excerpt ? (
          <Text variant="control" weight="medium" color="secondaryText" numberOfLines={2}>
            {t('activity:quote', { text: excerpt })}
          </Text>
        ) : null}
        <View style={styles.details}>
          {isItemDeleted && <Badge label={t('deleted')} tone="red" />}
          <Text variant="metadata" color="secondaryText" style={styles.texts}>
            {details.join(' · ')}
          </Text>
        </View>
      </View>
      <View style={[styles.dot, !read && styles.unreadDot]} />
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm, padding: spacing.md },
  read: { backgroundColor: colors.transparent, boxShadow: [] },
  avatar: { alignSelf: 'flex-start' },
  kind: {
    position: 'absolute',
    right: -7,
    bottom: -10,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
  },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, marginTop: spacing.xs + 1, borderRadius: radius.round },
  unreadDot: { backgroundColor: colors.primary },
}));
