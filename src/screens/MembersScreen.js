import { useTranslation } from 'react-i18next';

import { MemberList } from '../components/Members/MemberList';
import { ProjectScreen } from '../components/Project/ProjectScreen';
import { useMembers, useProject } from '../hooks/useProjectData';
import { useSyncClient } from '../hooks/useSyncClient';
import { useWorkspace } from '../hooks/useWorkspaces';

export function MembersScreen() {
  const { t } = useTranslation('members');
  const sync = useSyncClient();
  const workspaceId = useProject()?.workspaceId;
  const workspace = useWorkspace(workspaceId);
  const members = useMembers();

  return (
    <ProjectScreen title={t('title')} subtitle={workspace?.name}>
      <MemberList workspaceId={workspaceId} members={members} onRefresh={sync.refresh} />
    </ProjectScreen>
  );
}
