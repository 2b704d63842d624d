import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { getBoardColumn } from '../../domain/status';
import { StoryPickerSheet } from '../ItemDetail/StoryPickerSheet';
import { useOverlay } from '../ui';
import { BoardActionsContext } from './BoardActionsContext';
import { BOARD_COLUMNS } from './boardColumns';
import { createActionProps } from './createActionProps';

/**
 * Returns the Touchable props of a card or a lane header: a press opens the item, and each move
 * that a drag can make is an accessibility action.
 *
 * @param {object} item
 * @param {{previousId?: string, nextId?: string}} [neighbors] A task's neighbors in its cell.
 */
export function useCardProps(item, { previousId, nextId } = {}) {
  const { t } = useTranslation('board');
  const { moveCard, openItem } = useContext(BoardActionsContext);
  const { openSheet } = useOverlay();
  const createMove = (label, destination) => ({
    label,
    onPress: () => moveCard(item, destination),
  });
  return {
    onPress: () => openItem(item.id),
    ...createActionProps([
      ...BOARD_COLUMNS.filter((column) => column !== getBoardColumn(item)).map((column) =>
        createMove(t('move.toColumn', { column: t(`common:status.${column}`) }), { column })
      ),
      previousId && createMove(t('move.up'), { placement: { beforeId: previousId } }),
      nextId && createMove(t('move.down'), { placement: { afterId: nextId } }),
      item.type === 'task' && {
        label: t('move.toStory'),
        onPress: () => openSheet(<StoryPickerSheet taskId={item.id} />),
      },
    ]),
  };
}
