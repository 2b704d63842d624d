import { memo } from 'react';

import { BoardCard } from '../Board/BoardCard';
import { CELL_GROUP, COLUMN_GROUP } from '../Board/boardZones';
import { Draggable } from '../Board/Draggable';
import { useCardProps } from '../Board/useCardProps';
import { CardAccessory } from './CardAccessory';

/** @param {{item: object, index: number, previousId?: string, nextId?: string}} props */
export const LaneCard = memo(function LaneCard({ item, index, previousId, nextId }) {
  const isTask = item.type === 'task';
  const cardProps = useCardProps(item, isTask ? { previousId, nextId } : {});
  return (
    <Draggable itemId={item.id} group={isTask ? CELL_GROUP : COLUMN_GROUP} index={index}>
      <BoardCard item={item} accessory={<CardAccessory item={item} />} {...cardProps} />
    </Draggable>
  );
});
