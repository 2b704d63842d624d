import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatServerUrl } from '../../domain/serverUrl';
import { useSessionState } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/**
 * The links under a sign-in form, then the server that it is sent to.
 * @param {{isSpread?: boolean, children: import('react').ReactNode}} props `isSpread` puts two links
 *   at opposite edges.
 */
export function AuthFooter({ isSpread, children }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const address = formatServerUrl(useSessionState((state) => state.serverUrl));

  return (
    <View style={styles.footer}>
      <View style={[styles.links, isSpread && styles.spread]}>{children}</View>
      <Touchable
        label={t('server.changeFrom', { address })}
        onPress={() => navigation.navigate('ServerAddress')}
        style={styles.server}>
        <View style={styles.host}>
          <Icon name="server" size={13} color="secondaryText" />
          <Text variant="metadata" color="secondaryText" numberOfLines={1} style={styles.address}>
            {address} ·
          </Text>
        </View>
        <Text variant="metadata" weight="bold" color="accent">
          {t('server.change')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between', columnGap: spacing.lg },
  server: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  host: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  address: { flexShrink: 1 },
});
