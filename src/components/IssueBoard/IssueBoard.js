import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterIssues, NO_ISSUE_FILTER } from '../../domain/issues';
import { useChangeStatus } from '../../hooks/useChangeStatus';
import { useItems } from '../../hooks/useProjectData';
import { DragBoard } from '../Board/DragBoard';
import { ItemQuickAdd } from '../Board/ItemQuickAdd';
import { Fab } from '../ui';
import { IssueCard } from './IssueCard';
import { IssueColumns } from './IssueColumns';
import { IssueFilters } from './IssueFilters';
import { IssuesEmptyState } from './IssuesEmptyState';

const renderPreview = (issue) => <IssueCard isLifted issue={issue} />;

function useCollapsedStatuses() {
  const [collapsedStatuses, setCollapsedStatuses] = useState([]);
  const expandSection = (status) =>
    setCollapsedStatuses((current) => current.filter((value) => value !== status));
  const toggleSection = useCallback((status) => {
    setCollapsedStatuses((current) =>
      current.includes(status) ? current.filter((value) => value !== status) : [...current, status]
    );
  }, []);
  return { collapsedStatuses, expandSection, toggleSection };
}

/** The project's issues, unresolved beside fixed. A drop changes only the status. */
export function IssueBoard() {
  const { t } = useTranslation('issues');
  const items = useItems();
  const changeStatus = useChangeStatus();
  const [filter, setFilter] = useState(NO_ISSUE_FILTER);
  const [quickAdd, setQuickAdd] = useState(null);
  const { collapsedStatuses, expandSection, toggleSection } = useCollapsedStatuses();
  const allIssues = useMemo(() => items.filter((item) => item.type === 'issue'), [items]);
  const issues = useMemo(() => filterIssues(allIssues, filter), [allIssues, filter]);
  const hasIssues = allIssues.length > 0;

  function openQuickAdd() {
    // A filter or a collapsed section would hide the new issue.
    setFilter(NO_ISSUE_FILTER);
    expandSection('open');
    setQuickAdd({ addedItemId: null });
  }

  function handleDrop({ item, zoneId: status }) {
    if (status !== item.status)
      changeStatus(item.id, status, {}, { baseUpdatedAt: item.updatedAt });
  }

  return (
    <>
      {hasIssues && !quickAdd && <IssueFilters filter={filter} onChange={setFilter} />}
      {issues.length > 0 || quickAdd ? (
        <DragBoard renderPreview={renderPreview} onDrop={handleDrop}>
          <IssueColumns
            issues={issues}
            collapsedStatuses={collapsedStatuses}
            onToggleSection={toggleSection}
            addedItemId={quickAdd?.addedItemId ?? null}
            hasBottomInset={quickAdd === null}
          />
        </DragBoard>
      ) : (
        <IssuesEmptyState
          filter={filter}
          hiddenCount={allIssues.length}
          onClearFilter={() => setFilter(NO_ISSUE_FILTER)}
          onAdd={openQuickAdd}
        />
      )}
      {quickAdd && (
        <ItemQuickAdd
          type="issue"
          onAdded={(addedItemId) => setQuickAdd({ addedItemId })}
          onClose={() => setQuickAdd(null)}
        />
      )}
      {hasIssues && !quickAdd && <Fab label={t('add')} onPress={openQuickAdd} />}
    </>
  );
}
