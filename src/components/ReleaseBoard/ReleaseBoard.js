import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { DragBoard } from '../Board/DragBoard';
import { ItemQuickAdd } from '../Board/ItemQuickAdd';
import { useReleaseItems } from '../Release/useReleaseItems';
import { BoardActionsContext } from '../ScrumBoard/BoardActionsContext';
import { useMoveCard } from '../ScrumBoard/useMoveCard';
import { useOpenItem } from '../ScrumBoard/useOpenItem';
import { Fab, useOverlay } from '../ui';
import { AddMenuSheet } from './AddMenuSheet';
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

/** The stories and issues of a release, in three columns. A drop changes only the status. */
export function ReleaseBoard({ release }) {
  const { t } = useTranslation('release');
  const { openSheet } = useOverlay();
  const items = useReleaseItems(release.id);
  const { scrollOffsets, maxScrollOffset } = useColumnScrollOffsets();
  const [quickAdd, setQuickAdd] = useState(null);
  const moveCard = useMoveCard();
  const openItem = useOpenItem();
  const actions = useMemo(() => ({ moveCard, openItem }), [moveCard, openItem]);

  const openAddMenu = () =>
    openSheet(<AddMenuSheet release={release} onCreate={(type) => setQuickAdd({ type })} />);

  return (
    <BoardActionsContext value={actions}>
      <DragBoard
        renderPreview={renderPreview}
        onDrop={({ item, zoneId }) => moveCard(item, { column: zoneId })}>
        <ReleaseBanner
          releaseId={release.id}
          scrollOffset={maxScrollOffset}
          isCollapsed={quickAdd !== null}
        />
        {items.length > 0 || quickAdd ? (
          <ReleaseColumns
            items={items}
            scrollOffsets={scrollOffsets}
            addedItemId={quickAdd?.addedItemId ?? null}
            hasBottomInset={quickAdd === null}
          />
        ) : (
          <EmptyReleaseState release={release} />
        )}
      </DragBoard>
      {quickAdd && (
        <ItemQuickAdd
          type={quickAdd.type}
          fields={{ releaseId: release.id }}
          destinationName={release.name}
          onAdded={(addedItemId) => setQuickAdd({ ...quickAdd, addedItemId })}
          onClose={() => setQuickAdd(null)}
        />
      )}
      {!quickAdd && release.state === 'open' && <Fab label={t('add.open')} onPress={openAddMenu} />}
    </BoardActionsContext>
  );
}
