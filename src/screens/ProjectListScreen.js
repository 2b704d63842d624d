import { useTranslation } from 'react-i18next';

import { StackScreen } from '../components/Settings/StackScreen';
import { IconButton } from '../components/ui';
import { PickerList } from '../components/Workspaces/PickerList';
import { useOpenProject } from '../hooks/useOpenProject';
import { useProjects, useWorkspace } from '../hooks/useWorkspaces';

export function ProjectListScreen({ navigation, route }) {
  const { t } = useTranslation('workspaces');
  const { workspaceId } = route.params;
  const workspace = useWorkspace(workspaceId);
  const query = useProjects(workspaceId);
  const openProject = useOpenProject();

  const getCardProps = ({ id, name, key }) => ({
    tileText: key,
    title: name,
    subtitle: t('projects.keyLabel', { key }),
    onPress: () => openProject(id),
  });

  return (
    <StackScreen
      title={t('projects.title')}
      subtitle={workspace?.name}
      actions={
        <IconButton
          icon="users"
          label={t('members:title')}
          onPress={() => navigation.navigate('WorkspaceMembers', { workspaceId })}
        />
      }>
      <PickerList
        query={query}
        getCardProps={getCardProps}
        emptyState={{
          icon: 'folder',
          title: t('projects.emptyTitle'),
          message: t('projects.emptyMessage'),
        }}
        createLabel={t('projects.new')}
        onCreate={() => navigation.navigate('ProjectForm', { workspaceId })}
      />
    </StackScreen>
  );
}
