import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInviteActions } from '../../hooks/useInvites';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { useIsOnline } from '../../hooks/useSyncState';
import { createStyles, spacing } from '../../theme';
import { OfflineHint } from '../Form/OfflineHint';
import { InviteTile } from '../Members/InviteTile';
import { useInviteExpiry } from '../Members/useInviteExpiry';
import { Button, Card, Text, useOverlay } from '../ui';

/** An invite to the user's address. Its workspace is unknown until the code is entered. */
export function ReceivedInviteCard({ invite }) {
  const { t } = useTranslation('members', { keyPrefix: 'received' });
  const styles = useStyles();
  const navigation = useNavigation();
  const { confirm } = useOverlay();
  const { deleteInvite } = useInviteActions();
  const runWithToast = useRunWithToast();
  const expiry = useInviteExpiry(invite);
  const isOnline = useIsOnline();

  async function declineInvite() {
    const isConfirmed = await confirm({
      title: t('declineTitle'),
      message: t('declineMessage'),
      confirmLabel: t('declineConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteInvite(invite.id);
    return t('declined');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <InviteTile />
        <View style={styles.texts}>
          <Text variant="section">{t('title')}</Text>
          <Text variant="metadata" color="secondaryText">
            {t('message', { expiry })}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          label={t('decline')}
          isDisabled={!isOnline}
          onPress={() => runWithToast(declineInvite)}
          style={styles.button}
        />
        <Button
          isCompact
          label={t('accept')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('JoinWorkspace')}
          style={styles.button}
        />
      </View>
      <OfflineHint />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md, borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
