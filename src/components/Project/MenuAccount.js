import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { useCurrentMember } from '../../hooks/useProjectData';
import { useSession } from '../../hooks/useSession';
import { createStyles, spacing } from '../../theme';
import { Avatar, IconButton, Text } from '../ui';

/** The signed-in user and Sign out, at the bottom of the left menu. */
export function MenuAccount() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { user } = useSession();
  const member = useCurrentMember();
  const confirmSignOut = useConfirmSignOut();
  const { displayName } = member ?? user;

  return (
    <View style={styles.account}>
      <Avatar name={displayName} size={40} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="metadata" color="secondaryText" numberOfLines={1}>
          {member ? t(`common:role.${member.role}`) : user.email}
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
