import { useTranslation } from 'react-i18next';

import { ProjectStatusGate } from '../components/Project/ProjectStatusGate';
import { ProjectSettingsList } from '../components/Settings/ProjectSettingsList';
import { StackScreen } from '../components/Settings/StackScreen';
import { useProject } from '../hooks/useProjectData';

export function ProjectSettingsScreen() {
  const { t } = useTranslation('settings');
  const project = useProject();
  return (
    <StackScreen title={t('project.title')} subtitle={project?.name}>
      <ProjectStatusGate>
        <ProjectSettingsList project={project} />
      </ProjectStatusGate>
    </StackScreen>
  );
}
