import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '../../../src/domain/attachments';
import { getMentionedIds } from '../../../src/domain/mentions';
import { createId } from '../../builders';
import { listMembers, listRecords, requireAdmin, requireProject } from '../database';
import { HttpError, requireFound } from '../HttpError';
import { respondWithPage } from '../pagination';
import { defineRecordWrite, writeProject } from '../projectWrite';
import { addMentionNotifications } from './notifications';

function resolveText({ db, body }, project, canBeEmpty) {
  const text = body.body.trim();
  if (text === '' && !canBeEmpty) throw new HttpError(422, 'validation_failed', { field: 'body' });
  const members = listMembers(db, project.workspaceId);
  return { body: text, mentions: getMentionedIds(text, members, body.mentions ?? []) };
}

function saveComment(request, transaction, comment) {
  const type = request.db.comments.has(comment.id) ? 'comment.updated' : 'comment.added';
  request.db.comments.set(comment.id, comment);
  transaction.events.push({ type, data: comment });
  addMentionNotifications(request, comment);
  return comment;
}

function createComment(request) {
  const { db, user, body } = request;
  const item = requireFound(db.items.get(body.itemId));
  return writeProject(request, item.projectId, (transaction, project) => {
    if (db.comments.has(body.id)) return { body: db.comments.get(body.id) };
    const comment = saveComment(request, transaction, {
      id: body.id ?? createId(),
      projectId: project.id,
      itemId: item.id,
      authorId: user.id,
      authorName: user.displayName,
      authorAvatarUrl: user.avatarUrl,
      ...resolveText(request, project, body.hasAttachments),
      attachments: [],
      createdAt: db.getInstant(),
      editedAt: null,
    });
    transaction.save('item', { ...item, commentCount: item.commentCount + 1 });
    transaction.addActivity(item, 'commented', { to: comment.body });
    return { status: 201, body: comment };
  });
}

function requireAuthor({ user }, comment) {
  if (comment.authorId !== user.id) throw new HttpError(403, 'forbidden');
}

function updateComment(request, transaction, project, comment) {
  requireAuthor(request, comment);
  const changes = resolveText(request, project, comment.attachments.length > 0);
  const editedAt = request.db.getInstant();
  return { body: saveComment(request, transaction, { ...comment, ...changes, editedAt }) };
}

function deleteComment(request, transaction, project, { id, itemId, authorId }) {
  const { db, user } = request;
  if (authorId !== user.id) requireAdmin(request, project.workspaceId);
  const item = db.items.get(itemId);
  db.comments.delete(id);
  db.notifications = db.notifications.filter(({ commentId }) => commentId !== id);
  transaction.save('item', { ...item, commentCount: item.commentCount - 1 });
  transaction.events.push({ type: 'comment.deleted', data: { id, itemId } });
  return { status: 204 };
}

function addAttachment(request, transaction, project, comment) {
  requireAuthor(request, comment);
  const [id, file] = [request.body.get('id'), request.body.get('file')];
  if (comment.attachments.some((attachment) => attachment.id === id)) return { body: comment };
  if (file.size > MAX_ATTACHMENT_BYTES) throw new HttpError(413, 'payload_too_large');
  if (comment.attachments.length >= MAX_ATTACHMENT_COUNT) {
    throw new HttpError(422, 'too_many_attachments');
  }
  const fileName = decodeURIComponent(file.name);
  const attachment = { id, fileName, mimeType: file.type, sizeBytes: file.size, storagePath: id };
  const attachments = [...comment.attachments, attachment];
  return { status: 201, body: saveComment(request, transaction, { ...comment, attachments }) };
}

export const commentRoutes = {
  'GET /items/{id}/comments'(request) {
    const { db, params, query } = request;
    requireProject(request, requireFound(db.items.get(params.id)).projectId);
    const comments = listRecords(db.comments, ({ itemId }) => itemId === params.id);
    return respondWithPage(comments.reverse(), query);
  },
  'POST /comments': createComment,
  'PATCH /comments/{id}': defineRecordWrite('comments', updateComment),
  'DELETE /comments/{id}': defineRecordWrite('comments', deleteComment),
  'POST /comments/{id}/attachments': defineRecordWrite('comments', addAttachment),
};
