import { useTranslation } from 'react-i18next';

import { AuthFooter } from '../components/Auth/AuthFooter';
import { AuthLayout } from '../components/Auth/AuthLayout';
import { EmailField } from '../components/Auth/EmailField';
import { PasswordField } from '../components/Auth/PasswordField';
import { Button, InlineError } from '../components/ui';
import { validateEmail, validateSecret } from '../domain/validation';
import { useAuthActions } from '../hooks/useAuthActions';
import { useRequestForm } from '../hooks/useRequestForm';
import { useSessionState } from '../hooks/useSession';

const VALIDATORS = { email: validateEmail, password: validateSecret };

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const expiredEmail = useSessionState((state) => state.expiredEmail);
  const { signIn } = useAuthActions();
  const form = useRequestForm({
    initialValues: { email: expiredEmail ?? '', password: '' },
    validators: VALIDATORS,
    onSubmit: signIn,
  });

  return (
    <AuthLayout title={t('signIn.title')} message={expiredEmail && t('signIn.sessionEnded')}>
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField {...form.getFieldProps('password')} />
      <InlineError message={form.formError} />
      <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      <AuthFooter isSpread>
        <Button
          variant="link"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
        />
        <Button
          variant="link"
          label={t('signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </AuthFooter>
    </AuthLayout>
  );
}
