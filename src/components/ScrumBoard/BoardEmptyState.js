import { useTranslation } from 'react-i18next';

import { UNASSIGNED } from '../../domain/filters';
import { useOpenBoard } from '../../hooks/useOpenBoard';
import { useAssigneeFilterName } from '../Item/useAssigneeFilterName';
import { EmptyState } from '../ui';

/** Explains a board without lanes: a filter hides them all, or the sprint has no stories. */
export function BoardEmptyState({ assigneeFilter, onClearFilter }) {
  const { t } = useTranslation('board');
  const openBoard = useOpenBoard();
  const name = useAssigneeFilterName(assigneeFilter);
  if (assigneeFilter !== null) {
    return (
      <EmptyState
        icon="filter"
        title={t('noMatch.title')}
        message={t(assigneeFilter === UNASSIGNED ? 'noMatch.unassigned' : 'noMatch.assigned', {
          name,
        })}
        action={{ label: t('filter.clear'), icon: 'x', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="columns"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'list',
        onPress: () => openBoard('Backlog', { view: 'noSprint' }),
      }}
    />
  );
}
