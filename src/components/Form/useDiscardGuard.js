import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscardText } from '../ui';

/**
 * Asks before the screen is left while `hasChanges`.
 * @param {boolean} hasChanges
 * @returns {(save: () => void) => void} Runs `save`, which may leave the screen without a question.
 *   Later calls are ignored, so a double tap saves once.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmDiscardText = useConfirmDiscardText();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscardText())) navigation.dispatch(data.action);
  });

  return function saveOnce(save) {
    if (isSaved.current) return;
    isSaved.current = true;
    save();
  };
}
