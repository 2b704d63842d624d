import { useTranslation } from 'react-i18next';

import { TextField } from '../ui';

/** An invite code or a password reset code. Takes the props of TextField. */
export function CodeField(props) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      // A whole code stays visible.
      maxFontSizeMultiplier={1.4}
      placeholder={t('codePlaceholder')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
