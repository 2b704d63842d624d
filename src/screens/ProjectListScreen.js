import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../components/Project/ConnectionBanner';
import { Screen, ScreenHeader } from '../components/ui';
import { PickerList } from '../components/Workspaces/PickerList';
import { TileCard } from '../components/Workspaces/TileCard';
import { useOpenProject } from '../hooks/useOpenProject';
import { useProjects, useWorkspace } from '../hooks/useWorkspaces';

export function ProjectListScreen({ navigation, route }) {
  const { t } = useTranslation('workspaces');
  const { workspaceId } = route.params;
  const workspace = useWorkspace(workspaceId);
  const query = useProjects(workspaceId);
  const openProject = useOpenProject();

  const renderProject = ({ id, name, key }) => (
    <TileCard
      tileText={key}
      title={name}
      subtitle={t('projects.keyLabel', { key })}
      onPress={() => openProject(id)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('projects.title')}
        subtitle={workspace?.name}
        onBack={() => navigation.goBack()}
      />
      <ConnectionBanner />
      <PickerList
        query={query}
        renderRecord={renderProject}
        emptyState={{
          icon: 'folder',
          title: t('projects.emptyTitle'),
          message: t('projects.emptyMessage'),
        }}
        createLabel={t('projects.new')}
        onCreate={() => navigation.navigate('ProjectForm', { workspaceId })}
      />
    </Screen>
  );
}
