import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncState';
import { spacing } from '../../theme';
import { SectionHeading } from '../Settings/SectionHeading';
import { Button, Columns, InlineError } from '../ui';
import { InviteRow } from './InviteRow';

/**
 * A workspace's invites. Without any it renders nothing, unless they failed to load.
 * @param {{query: import('@tanstack/react-query').UseQueryResult, canManage: boolean}} props
 */
export function PendingInvites({ query, canManage }) {
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();

  if (!query.data && query.isError) {
    return (
      <View style={styles.failure}>
        <InlineError message={t('invitesFailed')} style={styles.message} />
        <Button
          variant="link"
          label={t('common:retry')}
          isDisabled={!isOnline}
          onPress={() => query.refetch()}
        />
      </View>
    );
  }
  if (!query.data?.length) return null;
  return (
    <View style={styles.list}>
      <SectionHeading title={t('pendingInvites', { count: query.data.length })} />
      <Columns>
        {query.data.map((invite) => (
          <InviteRow key={invite.id} invite={invite} canManage={canManage} />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
