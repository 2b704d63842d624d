import { useTranslation } from 'react-i18next';

import { AuthFooter } from '../components/Auth/AuthFooter';
import { AuthLayout } from '../components/Auth/AuthLayout';
import { CodeField } from '../components/Auth/CodeField';
import { PasswordField } from '../components/Auth/PasswordField';
import { Button, InlineError } from '../components/ui';
import { validatePassword, validateSecret } from '../domain/validation';
import { useAuthActions } from '../hooks/useAuthActions';
import { useRequestForm } from '../hooks/useRequestForm';
import { useRunWithToast } from '../hooks/useRunWithToast';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth', { keyPrefix: 'reset' });
  const { email } = route.params;
  const { requestPasswordReset, resetPassword } = useAuthActions();
  const runWithToast = useRunWithToast();
  const form = useRequestForm({
    initialValues: { code: '', password: '' },
    validators: { code: validateSecret, password: validatePassword },
    onSubmit: ({ code, password }) => resetPassword({ email, code: code.trim(), password }),
  });

  async function resendCode() {
    await requestPasswordReset(email);
    return t('resent');
  }

  return (
    <AuthLayout title={t('codeTitle')} message={t('codeMessage', { email })}>
      <CodeField label={t('code')} {...form.getFieldProps('code')} />
      <PasswordField isNew label={t('newPassword')} {...form.getFieldProps('password')} />
      <InlineError message={form.formError} />
      <Button label={t('submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      <AuthFooter isSpread>
        <Button
          variant="link"
          label={t('backToSignIn')}
          onPress={() => navigation.popTo('SignIn')}
        />
        <Button variant="link" label={t('resend')} onPress={() => runWithToast(resendCode)} />
      </AuthFooter>
    </AuthLayout>
  );
}
