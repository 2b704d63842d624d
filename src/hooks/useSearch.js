import { useEffect, useMemo } from 'react';

import { parseKeyDigits, prepareSearch, searchItems } from '../domain/search';
import { parseTerms } from '../domain/textMatch';
import { useItems, useProject } from './useProjectData';

const PREPARATION_BATCH_SIZE = 250;

/** Prepares `items` while the keyboard opens, in batches that let a keystroke through. */
function useSearchPreparation(items) {
  useEffect(() => {
    let timer = setTimeout(prepareBatch, 0, 0);
    function prepareBatch(startIndex) {
      const endIndex = startIndex + PREPARATION_BATCH_SIZE;
      prepareSearch(items.slice(startIndex, endIndex));
      if (endIndex < items.length) timer = setTimeout(prepareBatch, 0, endIndex);
    }
    return () => clearTimeout(timer);
  }, [items]);
}

/**
 * Searches the open project on the device. A blank `query` matches nothing.
 * @param {string} query
 * @returns {{matches: object[], terms: string[], keyDigits: string | null}}
 */
export function useSearch(query) {
  const items = useItems();
  const projectKey = useProject().key;
  useSearchPreparation(items);
  const terms = useMemo(() => parseTerms(query), [query]);
  const matches = useMemo(
    () => (terms.length > 0 ? searchItems(items, query, projectKey) : []),
    [items, query, terms, projectKey]
  );
  return { matches, terms, keyDigits: parseKeyDigits(query, projectKey) };
}
