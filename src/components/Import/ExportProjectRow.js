import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../hooks/useApi';
import { useDevice } from '../../hooks/useDevice';
import { useProject, useToday } from '../../hooks/useProjectData';
import { SettingsRow } from '../Settings/SettingsRow';
import { useOverlay } from '../ui';

/** The settings row that downloads the open project as CSV and opens the share sheet. */
export function ExportProjectRow() {
  const { t } = useTranslation('import', { keyPrefix: 'export' });
  const api = useApi();
  const { files } = useDevice();
  const { showToast } = useOverlay();
  const project = useProject();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);

  async function handlePress() {
    setIsExporting(true);
    await files
      .shareDownload({
        ...api.getDownloadRequest(`/projects/${project.id}/export`),
        fileName: `${project.key}-${today}.csv`,
        mimeType: 'text/csv',
      })
      .catch(() => showToast({ message: t('failed') }));
    setIsExporting(false);
  }

  return (
    <SettingsRow
      needsConnection
      icon="share"
      title={t('title')}
      subtitle={t('subtitle', { name: project.name })}
      isLoading={isExporting}
      onPress={handlePress}
    />
  );
}
