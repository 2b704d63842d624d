import { memo } from 'react';

import { BoardCard, CARD_ACCESSORY_SIZE } from '../Board/BoardCard';
import { COLUMN_GROUP } from '../Board/boardZones';
import { Draggable } from '../Board/Draggable';
import { useCardProps } from '../Board/useCardProps';
import { AssigneeButton } from '../Item/AssigneeButton';

/** Takes the props of BoardCard. */
export function ReleaseCard({ item, ...props }) {
  const accessory = <AssigneeButton item={item} size={CARD_ACCESSORY_SIZE} />;
  return <BoardCard item={item} accessory={accessory} {...props} />;
}

export const DraggableReleaseCard = memo(function DraggableReleaseCard({ item }) {
  const cardProps = useCardProps(item);
  return (
    <Draggable itemId={item.id} group={COLUMN_GROUP}>
      <ReleaseCard item={item} {...cardProps} />
    </Draggable>
  );
});
