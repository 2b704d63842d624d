import { useTranslation } from 'react-i18next';

import { TextField } from '../ui';

/** The email that identifies an account. Takes the props of TextField. */
export function EmailField(props) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
