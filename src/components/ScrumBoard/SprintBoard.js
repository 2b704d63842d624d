import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { buildSprintLanes } from '../../domain/sprintLanes';
import { BoardActionsContext } from '../Board/BoardActionsContext';
import { BoardCard } from '../Board/BoardCard';
import { parseZoneId } from '../Board/boardZones';
import { DragBoard } from '../Board/DragBoard';
import { useRowReveal } from '../Board/useRowReveal';
import { useSprintItems } from '../Sprint/useSprintProgress';
import { Fab, useLatestCallback } from '../ui';
import { BoardEmptyState } from './BoardEmptyState';
import { BoardHeadings } from './BoardHeadings';
import { CardAccessory } from './CardAccessory';
import { CollapsingBanner } from './CollapsingBanner';
import { LaneList } from './LaneList';
import { useBoardActions } from './useBoardActions';
import { useCollapsedLanes } from './useCollapsedLanes';

function renderPreview(item) {
  return <BoardCard isLifted item={item} accessory={<CardAccessory item={item} />} />;
}

/**
 * The board of a planned or active sprint.
 * @param {object} props
 * @param {{laneId: string | null} | null} props.quickAdd Each new value scrolls to its lane.
 * @param {(story: object | null) => void} props.onAdd Starts adding tasks to `story`, or stories.
 */
export function SprintBoard({ sprint, quickAdd, onAdd }) {
  const { t } = useTranslation('board');
  const items = useSprintItems(sprint.id);
  const [assigneeFilter, setAssigneeFilter] = useState(null);
  const scrollOffset = useSharedValue(0);
  const lanes = useMemo(() => buildSprintLanes(items, assigneeFilter), [items, assigneeFilter]);
  const collapsedLanes = useCollapsedLanes();
  const { revealRow, listProps } = useRowReveal(lanes);
  useEffect(() => revealRow(quickAdd?.laneId ?? null), [revealRow, quickAdd]);

  function openQuickAdd(story) {
    // A filter or a collapsed lane would hide the new item.
    setAssigneeFilter(null);
    if (story) collapsedLanes.setLaneCollapsed(story.id, false);
    onAdd(story);
  }

  const actions = useBoardActions({ lanes, collapsedLanes, onAddTask: openQuickAdd });
  const addStory = useLatestCallback(() => openQuickAdd(null));

  function handleDrop({ item, zoneId, placement }) {
    actions.moveCard(item, { ...parseZoneId(zoneId), placement });
  }

  return (
    <BoardActionsContext value={actions}>
      <DragBoard renderPreview={renderPreview} onDrop={handleDrop}>
        <CollapsingBanner
          sprintId={sprint.id}
          scrollOffset={scrollOffset}
          isCollapsed={quickAdd !== null}
        />
        <BoardHeadings
          lanes={lanes}
          assigneeFilter={assigneeFilter}
          onChangeFilter={setAssigneeFilter}
        />
        <LaneList
          lanes={lanes}
          hasFab={quickAdd === null && lanes.length > 0}
          scrollOffset={scrollOffset}
          ListEmptyComponent={
            quickAdd || lanes.length > 0 ? null : (
              <BoardEmptyState
                assigneeFilter={assigneeFilter}
                onClearFilter={() => setAssigneeFilter(null)}
              />
            )
          }
          {...listProps}
        />
      </DragBoard>
      {!quickAdd && <Fab label={t('addStory')} onPress={addStory} />}
    </BoardActionsContext>
  );
}
