/** Returns the nearest element above `element` that satisfies `predicate`, or null. */
export function findAncestor({ parent }, predicate) {
  return !parent || predicate(parent) ? parent : findAncestor(parent, predicate);
}
