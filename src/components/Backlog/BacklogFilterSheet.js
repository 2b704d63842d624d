import { useTranslation } from 'react-i18next';

import { hasActiveFilter, NO_FILTERS } from '../../domain/backlog';
import { AssigneeFilterSheet } from '../Item/AssigneeFilterSheet';
import { Icon, MenuSheet, useOverlay } from '../ui';
import { useFilterNames } from './useFilterNames';

/**
 * @param {object} props
 * @param {import('../../domain/backlog').BacklogFilters} props.filters
 * @param {(filters: import('../../domain/backlog').BacklogFilters) => void} props.onChange
 */
export function BacklogFilterSheet({ filters, onChange }) {
  const { t } = useTranslation('backlog');
  const { openSheet } = useOverlay();
  const filterNames = useFilterNames(filters);

  function openAssigneeFilter() {
    openSheet(
      <AssigneeFilterSheet
        value={filters.assignee}
        onChange={(assignee) => onChange({ ...filters, assignee })}
      />
    );
  }

  const options = [
    {
      title: t('filter.assignee'),
      subtitle: filterNames.assignee ?? t('item:assignee.anyone'),
      icon: 'user',
      trailing: <Icon name="chevron-right" color="secondaryText" />,
      onPress: openAssigneeFilter,
    },
    {
      title: t('filter.unestimated'),
      subtitle: t('filter.unestimatedHint'),
      icon: 'help-circle',
      isSelected: filters.isUnestimated,
      onPress: () => onChange({ ...filters, isUnestimated: !filters.isUnestimated }),
    },
    hasActiveFilter(filters) && {
      title: t('noMatch.action'),
      icon: 'x',
      onPress: () => onChange(NO_FILTERS),
    },
  ];
  return <MenuSheet title={t('filter.title')} options={options} />;
}
