/** Whether `member` is the only admin among `members`, and so cannot leave or become a member. */
export function isLastAdmin(members, member) {
  return member.role === 'admin' && members.filter(({ role }) => role === 'admin').length === 1;
}

/** Returns the color, below `colorCount`, that a name has when no teammate has taken it. */
export function getDefaultColorIndex(name, colorCount) {
  return Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0) % colorCount;
}

/**
 * Gives each member their default color or the next free one. A color repeats only after every
 * color has been used.
 * @returns {Map<string, number>} Color indexes by user id.
 */
export function assignColorIndexes(members, colorCount) {
  const indexesByUserId = new Map();
  const usedIndexes = new Set();
  for (const { userId, displayName } of members) {
    if (usedIndexes.size === colorCount) usedIndexes.clear();
    let index = getDefaultColorIndex(displayName, colorCount);
    while (usedIndexes.has(index)) index = (index + 1) % colorCount;
    usedIndexes.add(index);
    indexesByUserId.set(userId, index);
  }
  return indexesByUserId;
}
