import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../ui';

/**
 * Asks before the screen is left while `hasChanges`.
 * @param {boolean} hasChanges
 * @returns {(save: () => void) => void} Runs `save`, which may leave the screen without a question.
 *   Later calls are ignored, so a double tap saves once.
 */
export function useDiscardGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useOverlay();
  const isSaved = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: t('discardText.title'),
      message: t('discardText.message'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function saveOnce(save) {
    if (isSaved.current) return;
    isSaved.current = true;
    save();
  };
}
