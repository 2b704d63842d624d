import { useNavigation } from '@react-navigation/native';

import { usePreference } from './usePreference';
import { useSyncClient } from './useSyncClient';

/**
 * Returns a function that closes the open project and restarts the stack at the workspace picker,
 * or at the projects of `workspaceId`.
 * @returns {(workspaceId?: string) => void}
 */
export function useReturnToPicker() {
  const navigation = useNavigation();
  const sync = useSyncClient();
  const [, setLastProjectId] = usePreference('lastProjectId', null);

  return (workspaceId) => {
    const routes = [{ name: 'WorkspacePicker' }];
    if (workspaceId) routes.push({ name: 'ProjectList', params: { workspaceId } });
    navigation.reset({ index: routes.length - 1, routes });
    setLastProjectId(null);
    sync.openProject(null);
  };
}
