import { useTranslation } from 'react-i18next';

import { NewItemBar } from '../Item/NewItemBar';

/** @param {{storyId: string, onClose: () => void}} props */
export function AddTaskBar({ storyId, onClose }) {
  const { t } = useTranslation('item');
  return (
    <NewItemBar
      label={t('tasks.newTitle')}
      placeholder={t('tasks.placeholder')}
      fields={{ type: 'task', parentId: storyId }}
      onClose={onClose}
    />
  );
}
