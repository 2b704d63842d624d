import { useTranslation } from 'react-i18next';

import { AuthFooter } from '../components/Auth/AuthFooter';
import { AuthLayout } from '../components/Auth/AuthLayout';
import { EmailField } from '../components/Auth/EmailField';
import { Button, InlineError } from '../components/ui';
import { validateEmail } from '../domain/validation';
import { useAuthActions } from '../hooks/useAuthActions';
import { useRequestForm } from '../hooks/useRequestForm';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth', { keyPrefix: 'reset' });
  const { requestPasswordReset } = useAuthActions();
  const form = useRequestForm({
    initialValues: { email: route.params.email },
    validators: { email: validateEmail },
    async onSubmit({ email }) {
      await requestPasswordReset(email.trim());
      if (navigation.isFocused()) navigation.navigate('ResetPassword', { email: email.trim() });
    },
  });

  return (
    <AuthLayout title={t('title')} message={t('message')}>
      <EmailField {...form.getFieldProps('email')} />
      <InlineError message={form.formError} />
      <Button label={t('send')} isLoading={form.isSubmitting} onPress={form.submit} />
      <AuthFooter>
        <Button variant="link" label={t('backToSignIn')} onPress={() => navigation.goBack()} />
      </AuthFooter>
    </AuthLayout>
  );
}
