import { useState } from 'react';

import { BoardQuickAdd } from './BoardQuickAdd';
import { ClosedSprintBoard } from './ClosedSprintBoard';
import { SprintBoard } from './SprintBoard';

/** The board of any sprint, and its quick-add bar. A typed title survives a switch or a close. */
export function ScrumBoard({ sprint }) {
  const [quickAdd, setQuickAdd] = useState(null);
  return (
    <>
      {sprint.state === 'closed' ? (
        <ClosedSprintBoard key={sprint.id} sprint={sprint} />
      ) : (
        <SprintBoard
          key={sprint.id}
          sprint={sprint}
          quickAdd={quickAdd}
          onAdd={(story) => setQuickAdd({ story, laneId: story?.id ?? null })}
        />
      )}
      {quickAdd && (
        <BoardQuickAdd
          sprint={sprint}
          story={quickAdd.story}
          onAdded={(laneId) => setQuickAdd({ ...quickAdd, laneId })}
          onClose={() => setQuickAdd(null)}
        />
      )}
    </>
  );
}
