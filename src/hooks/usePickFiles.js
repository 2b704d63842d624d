import { useTranslation } from 'react-i18next';

import { useOverlay } from '../components/ui';
import { useDevice } from './useDevice';

/**
 * Returns the device's pickers, which here never reject: a failure is explained to the user, with
 * a way to the system settings if access was denied, and resolves with no files.
 */
export function usePickFiles() {
  const { t } = useTranslation('comments', { keyPrefix: 'picker' });
  const { files, openSettings } = useDevice();
  const { confirm, showToast } = useOverlay();

  async function explainFailure(source, error) {
    if (error.code !== 'access_denied') return showToast({ message: t('failed') });
    const shouldOpenSettings = await confirm({
      title: t(`${source}.title`),
      message: t(`${source}.message`),
      confirmLabel: t('openSettings'),
    });
    if (shouldOpenSettings) openSettings();
  }

  const createErrorHandler = (source) => (error) => {
    explainFailure(source, error);
    return [];
  };

  return {
    pickPhotos: (options) => files.pickPhotos(options).catch(createErrorHandler('photos')),
    pickDocuments: (options) => files.pickDocuments(options).catch(createErrorHandler('documents')),
  };
}
