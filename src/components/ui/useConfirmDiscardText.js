import { useTranslation } from 'react-i18next';

import { useOverlay } from './useOverlay';

/** @returns {() => Promise<boolean>} Asks whether typed text may be discarded. */
export function useConfirmDiscardText() {
  const { t } = useTranslation();
  const { confirm } = useOverlay();

  return () =>
    confirm({
      title: t('discardText.title'),
      message: t('discardText.message'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
}
