/** A sort comparator by `<`, so text is in code unit order whatever the device's locale. */
export function compareValues(first, second) {
  return first < second ? -1 : Number(first > second);
}
