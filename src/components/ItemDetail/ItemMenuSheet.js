import { useTranslation } from 'react-i18next';

import { useDeleteItem } from '../../hooks/useDeleteItem';
import { useSheetItem } from '../Item/useSheetItem';
import { PlanSheet } from '../Plan/PlanSheet';
import { MenuSheet, useOverlay } from '../ui';
import { StoryPickerSheet } from './StoryPickerSheet';

/** @param {{itemId: string, onDelete: () => void}} props */
export function ItemMenuSheet({ itemId, onDelete }) {
  const { t } = useTranslation('item');
  const { openSheet } = useOverlay();
  const { canDeleteItem, confirmDeleteItem } = useDeleteItem();
  const { item, subtitle } = useSheetItem(itemId);
  if (!item) return null;

  const isTask = item.type === 'task';
  const options = [
    isTask && {
      title: t('story.change'),
      icon: 'corner-up-right',
      onPress: () => openSheet(<StoryPickerSheet taskId={itemId} />),
    },
    !isTask && {
      title: t('detail.plan'),
      icon: 'calendar',
      onPress: () => openSheet(<PlanSheet itemIds={[itemId]} />),
    },
    canDeleteItem(item) && {
      title: t(`delete.${item.type}`),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => confirmDeleteItem(item, onDelete),
    },
  ];
  return <MenuSheet title={t(`common:type.${item.type}`)} subtitle={subtitle} options={options} />;
}
