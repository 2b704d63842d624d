import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../hooks/useApi';
import { useDevice } from '../../hooks/useDevice';
import { useIsOnline } from '../../hooks/useSyncState';
import { useOverlay } from '../ui';

/**
 * Returns the image source of a stored attachment, and the action that opens it in the share sheet.
 * @param {{id: string, fileName: string, mimeType: string}} attachment
 */
export function useAttachment({ id, fileName, mimeType }) {
  const { t } = useTranslation('comments');
  const api = useApi();
  const { files } = useDevice();
  const { showToast } = useOverlay();
  const isOnline = useIsOnline();
  const [isDownloading, setIsDownloading] = useState(false);
  const imageSource = useMemo(() => {
    const { url, headers } = api.getDownloadRequest(`/attachments/${id}`);
    return { uri: url, headers };
  }, [api, id]);

  async function shareAttachment() {
    if (isDownloading) return;
    if (!isOnline) return showToast({ message: t('file.offline') });
    setIsDownloading(true);
    await files
      .shareDownload({ ...api.getDownloadRequest(`/attachments/${id}`), fileName, mimeType })
      .catch(() => showToast({ message: t('file.failed', { name: fileName }) }));
    setIsDownloading(false);
  }

  return { imageSource, isDownloading, shareAttachment };
}
