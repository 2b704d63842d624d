import { useTranslation } from 'react-i18next';

import { NameForm } from '../components/Settings/NameForm';
import { useAccountActions, useProfile } from '../hooks/useAccount';

export function DisplayNameScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'displayName' });
  const { displayName } = useProfile();
  const { updateDisplayName } = useAccountActions();
  return (
    <NameForm
      title={t('title')}
      name={displayName}
      hint={t('hint')}
      autoComplete="name"
      autoCapitalize="words"
      onSave={updateDisplayName}
    />
  );
}
