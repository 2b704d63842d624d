import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { validateTitle } from '../../domain/validation';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useDiscardGuard } from '../Form/useDiscardGuard';
import { QuickAddBar } from '../ui';

/** @param {{storyId: string, onClose: () => void}} props Leaving the screen over text asks first. */
export function AddTaskBar({ storyId, onClose }) {
  const { t } = useTranslation('item');
  const { createItem } = useProjectActions();
  const [hasText, setHasText] = useState(false);
  useDiscardGuard(hasText);
  return (
    <QuickAddBar
      label={t('tasks.newTitle')}
      placeholder={t('tasks.placeholder')}
      validate={validateTitle}
      onSubmit={(title) => createItem({ type: 'task', parentId: storyId, title })}
      onHasTextChange={setHasText}
      onClose={onClose}
    />
  );
}
