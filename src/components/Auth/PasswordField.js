import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../domain/validation';
import { TextField } from '../ui';

/**
 * @param {object} props Also takes the props of TextField.
 * @param {boolean} [props.isNew] Shows the length rule, and lets a password manager suggest one.
 */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      isPassword
      label={t('password')}
      hint={isNew ? t('passwordHint', { count: LIMITS.passwordMin }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
