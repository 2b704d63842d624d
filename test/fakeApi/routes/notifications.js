import { formatItemKey } from '../../../src/domain/itemKey';
import { createId } from '../../builders';
import { requireFound } from '../HttpError';
import { respondWithPage } from '../pagination';

/** Notifies each person that `comment` mentions, once, except its author. */
export function addMentionNotifications({ db, sockets, user }, comment) {
  const item = db.items.get(comment.itemId);
  const project = db.projects.get(comment.projectId);
  const isNotified = (userId) =>
    db.notifications.some((entry) => entry.commentId === comment.id && entry.userId === userId);

  for (const userId of comment.mentions.filter((id) => id !== user.id && !isNotified(id))) {
    const data = {
      id: createId(),
      userId,
      kind: 'mention',
      read: false,
      at: db.getInstant(),
      workspaceId: project.workspaceId,
      projectId: project.id,
      projectName: project.name,
      itemId: item.id,
      itemType: item.type,
      itemKey: formatItemKey(project.key, item.number),
      itemTitle: item.title,
      isItemDeleted: false,
      commentId: comment.id,
      excerpt: comment.body,
      actorId: user.id,
      actorName: user.displayName,
      actorAvatarUrl: user.avatarUrl,
    };
    db.notifications.unshift(data);
    const event = { type: 'notification.added', projectId: project.id, version: null, data };
    sockets.sendToUser(userId, event);
  }
}

function listNotifications({ db, user }) {
  return db.notifications
    .filter(({ userId }) => userId === user.id)
    .map((entry) =>
      db.items.has(entry.itemId) ? entry : { ...entry, isItemDeleted: true, excerpt: null }
    );
}

function markRead({ db, sockets, user }, isTarget) {
  db.notifications = db.notifications.map((entry) =>
    entry.userId === user.id && isTarget(entry) ? { ...entry, read: true } : entry
  );
  const event = { type: 'notification.read', projectId: null, version: null, data: null };
  sockets.sendToUser(user.id, event);
}

export const notificationRoutes = {
  'GET /notifications'(request) {
    const notifications = listNotifications(request);
    const unreadCount = notifications.filter(({ read }) => !read).length;
    return { body: { ...respondWithPage(notifications, request.query).body, unreadCount } };
  },
  'PATCH /notifications/{id}'(request) {
    const isTarget = ({ id }) => id === request.params.id;
    markRead(request, isTarget);
    return { body: requireFound(listNotifications(request).find(isTarget)) };
  },
  'POST /notifications/read-all'(request) {
    markRead(request, () => true);
    return { status: 204 };
  },
};
