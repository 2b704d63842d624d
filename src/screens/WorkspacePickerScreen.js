import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../components/Project/ConnectionBanner';
import { Columns, IconButton, Logo, Screen, ScreenHeader } from '../components/ui';
import { PickerList } from '../components/Workspaces/PickerList';
import { ReceivedInviteCard } from '../components/Workspaces/ReceivedInviteCard';
import { useConfirmSignOut } from '../hooks/useConfirmSignOut';
import { useGoBack } from '../hooks/useGoBack';
import { useReceivedInvites } from '../hooks/useInvites';
import { useSession } from '../hooks/useSession';
import { useWorkspaces } from '../hooks/useWorkspaces';
import { sizes } from '../theme';

export function WorkspacePickerScreen({ navigation }) {
  const { t } = useTranslation('workspaces');
  const { user } = useSession();
  const confirmSignOut = useConfirmSignOut();
  const query = useWorkspaces();
  const invitesQuery = useReceivedInvites();
  const invites = invitesQuery.data ?? [];
  const goBack = useGoBack();

  const getCardProps = ({ id, name, role, projectCount, memberCount }) => ({
    tileText: Array.from(name.toUpperCase())[0],
    title: name,
    subtitle: [
      t('projectCount', { count: projectCount }),
      t('memberCount', { count: memberCount }),
    ].join(' · '),
    badge: role === 'admin' ? t('common:role.admin') : null,
    onPress: () => navigation.navigate('ProjectList', { workspaceId: id }),
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('workspaces.title')}
        subtitle={user.email}
        leading={!goBack && <Logo size={sizes.touchTarget} />}
        onBack={goBack}
        actions={
          <>
            <IconButton
              icon="settings"
              label={t('settings:title')}
              onPress={() => navigation.navigate('AccountSettings')}
            />
            <IconButton icon="log-out" label={t('auth:signOut.action')} onPress={confirmSignOut} />
          </>
        }
      />
      <ConnectionBanner />
      <PickerList
        query={query}
        getCardProps={getCardProps}
        emptyState={{
          icon: 'briefcase',
          title: t('workspaces.emptyTitle'),
          message: t('workspaces.emptyMessage'),
        }}
        createLabel={t('workspaces.new')}
        onCreate={() => navigation.navigate('WorkspaceForm')}
        link={{
          label: t('members:join.action'),
          onPress: () => navigation.navigate('JoinWorkspace'),
        }}
        header={
          invites.length === 0 ? null : (
            <Columns>
              {invites.map((invite) => (
                <ReceivedInviteCard key={invite.id} invite={invite} />
              ))}
            </Columns>
          )
        }
        onRefresh={() => Promise.all([query.refetch(), invitesQuery.refetch()])}
      />
    </Screen>
  );
}
