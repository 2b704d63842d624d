import { useTranslation } from 'react-i18next';

import { ProjectScreen } from '../components/Project/ProjectScreen';
import { ProjectSection } from '../components/Settings/ProjectSection';
import { SettingsList } from '../components/Settings/SettingsList';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <ProjectScreen title={t('title')}>
      <SettingsList>
        <ProjectSection />
      </SettingsList>
    </ProjectScreen>
  );
}
