import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { formatServerUrl } from '../../domain/serverUrl';
import { useProfile } from '../../hooks/useAccount';
import { useApi } from '../../hooks/useApi';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { spacing } from '../../theme';
import { Columns, usePageStyle } from '../ui';
import { AppearancePicker } from './AppearancePicker';
import { PhotoRow } from './PhotoRow';
import { ProfileBanner } from './ProfileBanner';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

/**
 * The settings of the account and the device, which need no open project.
 * @param {{children?: import('react').ReactNode}} props Sections about the open project.
 */
export function SettingsList({ children }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const pageStyle = usePageStyle();
  const { displayName } = useProfile();
  const { baseUrl } = useApi();
  const confirmSignOut = useConfirmSignOut();

  return (
    <ScrollView contentContainerStyle={pageStyle}>
      <ProfileBanner />
      <Columns columnGap={spacing.lg}>
        <>
          <SettingsSection title={t('account')}>
            <SettingsRow
              needsConnection
              icon="user"
              title={t('displayName.title')}
              subtitle={displayName}
              onPress={() => navigation.navigate('DisplayName')}
            />
            <PhotoRow />
            <SettingsRow
              needsConnection
              icon="lock"
              title={t('password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </SettingsSection>
          <AppearancePicker />
        </>
        <>
          {children}
          <SettingsSection title={t('session')}>
            <SettingsRow
              icon="log-out"
              title={t('auth:signOut.action')}
              subtitle={t('signedInTo', { address: formatServerUrl(baseUrl) })}
              onPress={confirmSignOut}
            />
            <SettingsRow
              isDestructive
              needsConnection
              icon="trash-2"
              title={t('deleteAccount.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </SettingsSection>
        </>
      </Columns>
    </ScrollView>
  );
}
