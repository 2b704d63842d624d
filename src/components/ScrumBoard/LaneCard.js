import { memo } from 'react';

import { BoardCard } from '../Board/BoardCard';
import { Draggable } from '../Board/Draggable';
import { CELL_GROUP, COLUMN_GROUP } from './boardZones';
import { CardAccessory } from './CardAccessory';
import { useCardProps } from './useCardProps';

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
