import { memo } from 'react';

import { findExcerpt, foldText } from '../../domain/textMatch';
import { useItemKey } from '../../hooks/useProjectData';
import { ItemSummaryCard } from '../Item/ItemSummaryCard';
import { HighlightedText } from './HighlightedText';

/** @param {{item: object, terms: string[], keyDigits: string | null}} props */
export const SearchResultCard = memo(function SearchResultCard({ item, terms, keyDigits }) {
  const itemKey = useItemKey(item);
  const isKeyMatch = keyDigits !== null && String(item.number).startsWith(keyDigits);
  const keyTerms = isKeyMatch ? [foldText(itemKey.replace(/\d+$/, keyDigits))] : [];
  const foldedTitle = foldText(item.title);
  const descriptionTerms = terms.filter((term) => !foldedTitle.includes(term));
  const excerpt = descriptionTerms.length > 0 && findExcerpt(item.description, descriptionTerms);
  return (
    <ItemSummaryCard
      item={item}
      title={<HighlightedText text={item.title} terms={terms} />}
      keyText={<HighlightedText text={itemKey} terms={keyTerms} />}
      excerpt={excerpt && <HighlightedText text={excerpt} terms={terms} />}
    />
  );
});
