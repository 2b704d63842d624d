import { useTranslation } from 'react-i18next';

import { SettingsList } from '../components/Settings/SettingsList';
import { StackScreen } from '../components/Settings/StackScreen';
import { useRefreshProfile } from '../hooks/useAccount';

/** Settings, opened from the workspace picker: the user may have no project. */
export function AccountSettingsScreen() {
  const { t } = useTranslation('settings');
  useRefreshProfile();
  return (
    <StackScreen title={t('title')}>
      <SettingsList />
    </StackScreen>
  );
}
