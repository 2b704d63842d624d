import { useState } from 'react';

import { haveSameLayout } from '../../domain/backlog';

/**
 * Returns `rows` as they were when their order or heights last changed, so that any other edit
 * does not render the list. A StoryRow reads its story's current fields from the store.
 * @param {object[]} rows From `buildBacklogRows`, memoized.
 */
export function useLayoutRows(rows) {
  const [layoutRows, setLayoutRows] = useState(rows);
  if (haveSameLayout(layoutRows, rows)) return layoutRows;
  setLayoutRows(rows);
  return rows;
}
