import { useTranslation } from 'react-i18next';

import { NameForm } from '../components/Settings/NameForm';
import { useWorkspaceActions } from '../hooks/useWorkspaces';

export function WorkspaceNameScreen({ route }) {
  const { t } = useTranslation('workspaces');
  const { workspaceId, name } = route.params;
  const { renameWorkspace } = useWorkspaceActions();
  return (
    <NameForm
      title={t('workspaces.name')}
      name={name}
      autoCapitalize="words"
      onSave={(nextName) => renameWorkspace(workspaceId, nextName)}
    />
  );
}
