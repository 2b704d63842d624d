import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useInvites } from '../../hooks/useInvites';
import { useSession } from '../../hooks/useSession';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { spacing } from '../../theme';
import { SectionHeading } from '../Settings/SectionHeading';
import { SettingsSection } from '../Settings/SettingsSection';
import { WorkspaceNameRow } from '../Settings/WorkspaceNameRow';
import { CardList, useRefreshControl } from '../ui';
import { InviteBanner } from './InviteBanner';
import { LeaveWorkspaceRow } from './LeaveWorkspaceRow';
import { MemberRow } from './MemberRow';
import { PendingInvites } from './PendingInvites';

/**
 * A workspace's people and invites. Only an admin can change them; anyone can leave.
 * @param {{workspaceId: string, members: object[], onRefresh: () => Promise<unknown>}} props
 */
export function MemberList({ workspaceId, members, onRefresh }) {
  const { t } = useTranslation('members');
  const { user } = useSession();
  const invitesQuery = useInvites(workspaceId);
  const refreshControl = useRefreshControl(() =>
    Promise.all([onRefresh(), invitesQuery.refetch()])
  );
  useSocketEvent('workspace.changed', () => invitesQuery.refetch());

  const currentMember = members.find(({ userId }) => userId === user.id);
  const isAdmin = currentMember?.role === 'admin';

  return (
    <CardList
      data={members}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => (
        <MemberRow
          member={item}
          members={members}
          isSelf={item === currentMember}
          canManage={isAdmin}
        />
      )}
      refreshControl={refreshControl}
      ListHeaderComponentStyle={styles.group}
      ListHeaderComponent={
        <>
          <InviteBanner
            workspaceId={workspaceId}
            memberCount={members.length}
            canInvite={isAdmin}
          />
          <PendingInvites query={invitesQuery} canManage={isAdmin} />
          <SectionHeading title={t('team')} />
        </>
      }
      ListFooterComponent={
        currentMember && (
          <SettingsSection title={t('workspace')}>
            {isAdmin && <WorkspaceNameRow workspaceId={workspaceId} />}
            <LeaveWorkspaceRow member={currentMember} members={members} />
          </SettingsSection>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
