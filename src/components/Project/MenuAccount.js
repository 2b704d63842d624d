import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProfile } from '../../hooks/useAccount';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { useMembers } from '../../hooks/useProjectData';
import { createStyles, spacing } from '../../theme';
import { PersonAvatar } from '../Members/PersonAvatar';
import { IconButton, Text } from '../ui';

/** The signed-in user and Sign out, at the bottom of the left menu. */
export function MenuAccount() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const profile = useProfile();
  const members = useMembers();
  const confirmSignOut = useConfirmSignOut();

  return (
    <View style={[styles.account, { marginBottom: insets.bottom }]}>
      <PersonAvatar person={profile} team={members} size={40} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={1}>
          {profile.displayName}
        </Text>
        <Text variant="metadata" color="secondaryText" numberOfLines={1}>
          {profile.role ? t(`common:role.${profile.role}`) : profile.email}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="log-out"
        label={t('signOut.action')}
        onPress={confirmSignOut}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.xxl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
}));
