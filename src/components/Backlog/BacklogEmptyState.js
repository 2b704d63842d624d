import { useTranslation } from 'react-i18next';

import { hasActiveFilter, NO_FILTERS } from '../../domain/backlog';
import { ImportLink } from '../Import/ImportLink';
import { EmptyState } from '../ui';
import { useFilterNames } from './useFilterNames';

/**
 * @param {object} props
 * @param {object} props.backlog From `useBacklog`.
 * @param {() => void} props.onAddPress
 */
export function BacklogEmptyState({ backlog: { filters, setFilters, hasStories }, onAddPress }) {
  const { t } = useTranslation('backlog');
  const filterNames = useFilterNames(filters);

  if (hasActiveFilter(filters)) {
    return (
      <EmptyState
        icon="filter"
        title={t('noMatch.title')}
        message={t('noMatch.message', {
          filters: Object.values(filterNames).filter(Boolean).join(', '),
        })}
        action={{ label: t('noMatch.action'), onPress: () => setFilters(NO_FILTERS) }}
      />
    );
  }

  const reason = hasStories ? 'allPlanned' : 'empty';
  return (
    <EmptyState
      icon={hasStories ? 'check-circle' : 'list'}
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
      action={{ label: t('empty.action'), icon: 'plus', onPress: onAddPress }}>
      {!hasStories && <ImportLink />}
    </EmptyState>
  );
}
