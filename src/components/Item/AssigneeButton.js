import { useTranslation } from 'react-i18next';

import { useOverlay } from '../ui';
import { AssigneePickerSheet } from './AssigneePickerSheet';
import { MemberAvatar } from './MemberAvatar';
import { SmallControl } from './SmallControl';
import { useAssigneeName } from './useAssigneeName';

/**
 * The assignee's avatar. Pressing it opens the assignee picker.
 * @param {{item: object, size?: number}} props
 */
export function AssigneeButton({ item, size = 28 }) {
  const { t } = useTranslation('item');
  const { openSheet } = useOverlay();
  const value = useAssigneeName(item);
  return (
    <SmallControl
      size={size}
      label={t('assignee.ofItem', { title: item.title, value })}
      onPress={() => openSheet(<AssigneePickerSheet itemId={item.id} />)}>
      <MemberAvatar userId={item.assigneeId} size={size} />
    </SmallControl>
  );
}
