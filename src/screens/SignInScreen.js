import { useTranslation } from 'react-i18next';

import { AuthFooter } from '../components/Auth/AuthFooter';
import { AuthLayout } from '../components/Auth/AuthLayout';
import { EmailField } from '../components/Auth/EmailField';
import { Button, InlineError, Text, TextField } from '../components/ui';
import { validateEmail } from '../domain/validation';
import { useAuthActions } from '../hooks/useAuthActions';
import { useRequestForm } from '../hooks/useRequestForm';
import { useSessionState } from '../hooks/useSession';

// The length rules are for choosing a password. Here only the server can say that one is wrong.
const VALIDATORS = { email: validateEmail, password: (password) => (password ? null : 'required') };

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
      <TextField
        isPassword
        label={t('password')}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('password')}
      />
      <InlineError message={form.formError} />
      <Button label={t('signIn.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      <AuthFooter>
        <Text color="secondaryText">{t('signIn.noAccount')}</Text>
        <Button
          variant="link"
          label={t('signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </AuthFooter>
    </AuthLayout>
  );
}
