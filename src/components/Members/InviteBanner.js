import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncState';
import { radius, spacing } from '../../theme';
import { Gradient, Text } from '../ui';
import { BannerButton } from './BannerButton';

/** @param {{workspaceId: string, memberCount: number, canInvite: boolean}} props */
export function InviteBanner({ workspaceId, memberCount, canInvite }) {
  const { t } = useTranslation('members', { keyPrefix: 'banner' });
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function getHintKey() {
    if (!canInvite) return 'readOnly';
    if (!isOnline) return 'offline';
    return memberCount === 1 ? 'alone' : 'access';
  }

  return (
    <Gradient name="banner" style={styles.banner}>
      <View style={styles.row}>
        <Text variant="figure" color="onBanner">
          {memberCount}{' '}
          <Text weight="bold" color="onBanner" style={styles.unit}>
            {t('people', { count: memberCount })}
          </Text>
        </Text>
        {canInvite && (
          <BannerButton
            icon="user-plus"
            label={t('invite')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('InviteForm', { workspaceId })}
          />
        )}
      </View>
      <Text variant="smallCard" color="onBanner">
        {t(getHintKey())}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.banner },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  unit: { letterSpacing: 0 },
});
