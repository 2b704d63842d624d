import { useMemo } from 'react';

import { parseKeyDigits, searchItems } from '../domain/search';
import { parseTerms } from '../domain/textMatch';
import { useItems, useProject } from './useProjectData';

/**
 * Searches the open project on the device. A blank `query` matches nothing.
 * @param {string} query
 * @returns {{matches: object[], terms: string[], keyDigits: string | null}}
 */
export function useSearch(query) {
  const items = useItems();
  const projectKey = useProject().key;
  const terms = useMemo(() => parseTerms(query), [query]);
  const matches = useMemo(
    () => (terms.length > 0 ? searchItems(items, query, projectKey) : []),
    [items, query, terms, projectKey]
  );
  return { matches, terms, keyDigits: parseKeyDigits(query, projectKey) };
}
