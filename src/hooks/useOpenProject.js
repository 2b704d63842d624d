import { useOpenBoard } from './useOpenBoard';
import { usePreference } from './usePreference';
import { useSyncClient } from './useSyncClient';

/**
 * Returns a function that opens a project at its backlog, and remembers it for the next launch.
 * @returns {(projectId: string) => void}
 */
export function useOpenProject() {
  const sync = useSyncClient();
  const openBoard = useOpenBoard();
  const [, setLastProjectId] = usePreference('lastProjectId', null);

  return (projectId) => {
    sync.openProject(projectId);
    setLastProjectId(projectId);
    openBoard('Backlog');
  };
}
