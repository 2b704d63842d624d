import { useMemo } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useOpenItem } from '../../hooks/useOpenItem';
import { BoardActionsContext } from '../Board/BoardActionsContext';
import { DragBoard } from '../Board/DragBoard';
import { useMoveCard } from '../Board/useMoveCard';
import { useReleaseItems } from '../Release/useReleaseItems';
import { EmptyReleaseState } from './EmptyReleaseState';
import { ReleaseBanner } from './ReleaseBanner';
import { ReleaseCard } from './ReleaseCard';
import { ReleaseColumns } from './ReleaseColumns';

const renderPreview = (item) => <ReleaseCard isLifted item={item} />;

function useColumnScrollOffsets() {
  const todo = useSharedValue(0);
  const inProgress = useSharedValue(0);
  const done = useSharedValue(0);
  const maxScrollOffset = useDerivedValue(() => Math.max(todo.get(), inProgress.get(), done.get()));
  return { scrollOffsets: { todo, in_progress: inProgress, done }, maxScrollOffset };
}

/**
 * The banner and the three columns of a release. A drop changes only the status.
 * @param {{release: object, isAdding: boolean, addedItemId: string | null}} props
 */
export function ReleaseDragBoard({ release, isAdding, addedItemId }) {
  const items = useReleaseItems(release.id);
  const { scrollOffsets, maxScrollOffset } = useColumnScrollOffsets();
  const moveCard = useMoveCard();
  const openItem = useOpenItem();
  const actions = useMemo(() => ({ moveCard, openItem }), [moveCard, openItem]);

  return (
    <BoardActionsContext value={actions}>
      <DragBoard
        renderPreview={renderPreview}
        onDrop={({ item, zoneId }) => moveCard(item, { column: zoneId })}>
        <ReleaseBanner
          releaseId={release.id}
          scrollOffset={maxScrollOffset}
          isCollapsed={isAdding}
        />
        {items.length > 0 || isAdding ? (
          <ReleaseColumns
            items={items}
            scrollOffsets={scrollOffsets}
            addedItemId={addedItemId}
            hasBottomInset={!isAdding}
          />
        ) : (
          <EmptyReleaseState release={release} />
        )}
      </DragBoard>
    </BoardActionsContext>
  );
}
