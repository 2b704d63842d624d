import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemQuickAdd } from '../Board/ItemQuickAdd';
import { Fab, useOverlay } from '../ui';
import { AddMenuSheet } from './AddMenuSheet';
import { ReleaseDragBoard } from './ReleaseDragBoard';

/** The board of a release, and the ways to add to it. A typed title survives a switch of release. */
export function ReleaseBoard({ release }) {
  const { t } = useTranslation('release');
  const { openSheet } = useOverlay();
  const [quickAdd, setQuickAdd] = useState(null);

  const openAddMenu = () =>
    openSheet(<AddMenuSheet release={release} onCreate={(type) => setQuickAdd({ type })} />);

  return (
    <>
      <ReleaseDragBoard
        key={release.id}
        release={release}
        isAdding={quickAdd !== null}
        addedItemId={quickAdd?.addedItemId ?? null}
      />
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
    </>
  );
}
