import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenProject } from '../../hooks/useOpenProject';
import { useIsOnline } from '../../hooks/useSyncState';
import { useProjects, useWorkspace } from '../../hooks/useWorkspaces';
import { sizes } from '../../theme';
import { MenuSheet } from '../ui';
import { KeyTile } from '../Workspaces/KeyTile';

/** @param {{project: {id: string, workspaceId: string}}} props The open project. */
export function ProjectSwitcherSheet({ project }) {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const openProject = useOpenProject();
  const isOnline = useIsOnline();
  const { workspaceId } = project;
  const workspace = useWorkspace(workspaceId);
  const projects = useProjects(workspaceId).data ?? [project];

  const options = [
    ...projects.map(({ id, name, key }) => ({
      key: id,
      title: name,
      leading: <KeyTile text={key} size={sizes.pill} />,
      isSelected: id === project.id,
      onPress: () => id !== project.id && openProject(id),
    })),
    {
      title: t('workspaces:projects.new'),
      subtitle: isOnline ? undefined : t('common:needsConnection'),
      icon: 'plus',
      isDisabled: !isOnline,
      onPress: () => navigation.navigate('ProjectForm', { workspaceId }),
    },
    {
      title: t('switcher.switchWorkspace'),
      icon: 'briefcase',
      onPress: () => navigation.navigate('WorkspacePicker'),
    },
  ];

  return <MenuSheet title={t('switcher.title')} subtitle={workspace?.name} options={options} />;
}
