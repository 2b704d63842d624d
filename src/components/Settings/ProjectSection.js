import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsAdmin, useProject } from '../../hooks/useProjectData';
import { ExportProjectRow } from '../Import/ExportProjectRow';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { WorkspaceNameRow } from './WorkspaceNameRow';

/** The part of Settings that is about the open project and its workspace. */
export function ProjectSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const project = useProject();
  const isAdmin = useIsAdmin();

  return (
    <SettingsSection title={t('project.section')}>
      {isAdmin && (
        <SettingsRow
          icon="sliders"
          title={t('project.title')}
          subtitle={project.name}
          onPress={() => navigation.navigate('ProjectSettings')}
        />
      )}
      {isAdmin && <WorkspaceNameRow workspaceId={project.workspaceId} />}
      <ExportProjectRow />
    </SettingsSection>
  );
}
