const WORK_STATUSES = ['todo', 'in_progress', 'done'];
const ISSUE_STATUSES = ['open', 'in_progress', 'fixed', 'closed'];
const ISSUE_STATUS_BY_COLUMN = { todo: 'open', in_progress: 'in_progress', done: 'fixed' };

/** Returns the statuses of an item type in workflow order. The first is the default. */
export function getAllowedStatuses(type) {
  return type === 'issue' ? ISSUE_STATUSES : WORK_STATUSES;
}

export function isFinished(status) {
  return status === 'done' || status === 'fixed' || status === 'closed';
}

/** @returns {'todo'|'in_progress'|'done'} */
export function getBoardColumn({ status }) {
  if (isFinished(status)) return 'done';
  return status === 'in_progress' ? 'in_progress' : 'todo';
}

/** Returns the status that an item of `type` takes when it is dropped on `column`. */
export function getStatusForColumn(type, column) {
  return type === 'issue' ? ISSUE_STATUS_BY_COLUMN[column] : column;
}

/** Returns the `doneAt` of `item` after it changes to `nextStatus` at the instant `changedAt`. */
export function getNextDoneAt(item, nextStatus, changedAt) {
  if (!isFinished(nextStatus)) return null;
  return isFinished(item.status) ? item.doneAt : changedAt;
}
