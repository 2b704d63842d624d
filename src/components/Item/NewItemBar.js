import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { validateTitle } from '../../domain/validation';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useDiscardGuard } from '../Form/useDiscardGuard';
import { QuickAddBar } from '../ui';

/**
 * Creates and announces an item for each submitted title. Leaving the screen over text asks first.
 * @param {object} props Also takes QuickAddBar's `label`, `placeholder`, `onClose` and `children`.
 * @param {object} props.fields The new item's fields, except its title.
 * @param {(itemId: string) => void} [props.onAdded]
 */
export function NewItemBar({ fields, onAdded, ...barProps }) {
  const { t } = useTranslation('item');
  const { createItem } = useProjectActions();
  const [hasText, setHasText] = useState(false);
  useDiscardGuard(hasText);

  function addItem(title) {
    const itemId = createItem({ ...fields, title });
    AccessibilityInfo.announceForAccessibility(t('added', { title }));
    onAdded?.(itemId);
  }

  return (
    <QuickAddBar
      validate={validateTitle}
      onSubmit={addItem}
      onHasTextChange={setHasText}
      {...barProps}
    />
  );
}
