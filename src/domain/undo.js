const MOVE_FIELDS = ['status', 'rank', 'parentId'];

/** Returns the previous values of the fields that a move changed. */
export function getUndoChanges(previousItem, movedItem) {
  const changedFields = MOVE_FIELDS.filter((field) => previousItem[field] !== movedItem[field]);
  return Object.fromEntries(changedFields.map((field) => [field, previousItem[field]]));
}

/**
 * Returns whether writing `undoChanges` takes back the move and nothing else: the item still has
 * the values that the move gave it, and a task's previous story still exists.
 * @param {object} movedItem The item directly after the move.
 * @param {object} undoChanges
 * @param {(id: string) => object | null} getItem Returns an item as it is now.
 */
export function canUndoMove(movedItem, undoChanges, getItem) {
  const item = getItem(movedItem.id);
  if (!item || (undoChanges.parentId && !getItem(undoChanges.parentId))) return false;
  return Object.keys(undoChanges).every((field) => item[field] === movedItem[field]);
}
