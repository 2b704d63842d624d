import { CARD_ACCESSORY_SIZE } from '../Board/BoardCard';
import { AssigneeButton } from '../Item/AssigneeButton';
import { PointsChip } from '../Item/PointsChip';

/** The control in a card's corner: a story's points, or the assignee of a task or an issue. */
export function CardAccessory({ item }) {
  return item.type === 'story' ? (
    <PointsChip item={item} isCompact />
  ) : (
    <AssigneeButton item={item} size={CARD_ACCESSORY_SIZE} />
  );
}
