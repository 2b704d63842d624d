import { useTranslation } from 'react-i18next';

import { MemberList } from '../components/Members/MemberList';
import { StackScreen } from '../components/Settings/StackScreen';
import { QueryPlaceholder } from '../components/Workspaces/QueryPlaceholder';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { useWorkspaceMembers } from '../hooks/useWorkspaceMembers';
import { useWorkspace } from '../hooks/useWorkspaces';

/** Members, opened from the project list: a workspace may have no project yet. */
export function WorkspaceMembersScreen({ route }) {
  const { t } = useTranslation('members');
  const { workspaceId } = route.params;
  const workspace = useWorkspace(workspaceId);
  const query = useWorkspaceMembers(workspaceId);
  useSocketEvent('workspace.changed', () => query.refetch());

  return (
    <StackScreen title={t('title')} subtitle={workspace?.name}>
      {query.data && query.error?.code !== 'not_found' ? (
        <MemberList workspaceId={workspaceId} members={query.data} onRefresh={query.refetch} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
