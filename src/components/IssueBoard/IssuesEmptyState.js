import { useTranslation } from 'react-i18next';

import { RefreshableContent } from '../Board/RefreshableContent';
import { EmptyState } from '../ui';
import { useFilterNames } from './useFilterNames';

/** Explains a board without cards: `filter` hides `hiddenCount` issues, or there are none. */
export function IssuesEmptyState({ filter, hiddenCount, onClearFilter, onAdd }) {
  const { t } = useTranslation('issues');
  const names = useFilterNames(filter);
  const filters =
    names.severity && names.assignee
      ? t('noMatch.both', names)
      : (names.severity ?? names.assignee);
  return (
    <RefreshableContent>
      {hiddenCount > 0 ? (
        <EmptyState
          icon="filter"
          title={t('noMatch.title')}
          message={t('noMatch.message', { filters, count: hiddenCount })}
          action={{ label: t('noMatch.action'), icon: 'x', onPress: onClearFilter }}
        />
      ) : (
        <EmptyState
          icon="alert-circle"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), icon: 'plus', onPress: onAdd }}
        />
      )}
    </RefreshableContent>
  );
}
