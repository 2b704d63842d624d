import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject } from '../../hooks/useProjectData';
import { useSearch } from '../../hooks/useSearch';
import { CardList, EmptyState, useKeyboardHeight, usePageStyle } from '../ui';
import { SearchResultCard } from './SearchResultCard';
import { TypeFilter } from './TypeFilter';

/** @param {{query: string}} props */
export const SearchResults = memo(function SearchResults({ query }) {
  const { t } = useTranslation('search');
  const project = useProject();
  const pageStyle = usePageStyle();
  const keyboardHeight = useKeyboardHeight();
  const [type, setType] = useState(null);
  const { matches, terms, keyDigits } = useSearch(query);
  const visibleMatches = type ? matches.filter((item) => item.type === type) : matches;

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, type]);

  function getEmptyState() {
    if (terms.length === 0) {
      return { title: t('prompt.title'), message: t('prompt.message', { key: project.key }) };
    }
    if (matches.length === 0) {
      return { title: t('noMatch.title'), message: t('noMatch.message', { name: project.name }) };
    }
    return {
      title: t(`hidden.title.${type}`),
      message: t('hidden.message', { count: matches.length }),
      action: { label: t('hidden.action'), onPress: () => setType(null) },
    };
  }

  return (
    <>
      {matches.length > 0 && <TypeFilter matches={matches} value={type} onChange={setType} />}
      <CardList
        ref={listRef}
        data={visibleMatches}
        renderItem={({ item }) => (
          <SearchResultCard item={item} terms={terms} keyDigits={keyDigits} />
        )}
        ListEmptyComponent={
          visibleMatches.length === 0 ? <EmptyState icon="search" {...getEmptyState()} /> : null
        }
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          pageStyle,
          { paddingBottom: Math.max(pageStyle.paddingBottom, keyboardHeight) },
        ]}
      />
    </>
  );
});
