import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../hooks/useWorkspaces';
import { SettingsRow } from './SettingsRow';

/** @param {{workspaceId: string}} props */
export function WorkspaceNameRow({ workspaceId }) {
  const { t } = useTranslation('workspaces');
  const navigation = useNavigation();
  const name = useWorkspace(workspaceId)?.name;
  return (
    <SettingsRow
      needsConnection
      icon="briefcase"
      title={t('workspaces.name')}
      subtitle={name}
      onPress={() => navigation.navigate('WorkspaceName', { workspaceId, name })}
    />
  );
}
