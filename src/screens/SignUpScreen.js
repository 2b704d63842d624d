import { useTranslation } from 'react-i18next';

import { AuthFooter } from '../components/Auth/AuthFooter';
import { AuthLayout } from '../components/Auth/AuthLayout';
import { EmailField } from '../components/Auth/EmailField';
import { PasswordField } from '../components/Auth/PasswordField';
import { Button, InlineError, Text, TextField } from '../components/ui';
import { validateEmail, validateName, validatePassword } from '../domain/validation';
import { useAuthActions } from '../hooks/useAuthActions';
import { useRequestForm } from '../hooks/useRequestForm';

const VALIDATORS = { displayName: validateName, email: validateEmail, password: validatePassword };

export function SignUpScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { signUp } = useAuthActions();
  const form = useRequestForm({
    initialValues: { displayName: '', email: '', password: '' },
    validators: VALIDATORS,
    onSubmit: signUp,
  });

  return (
    <AuthLayout title={t('signUp.title')}>
      <TextField
        label={t('signUp.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getFieldProps('displayName')}
      />
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField isNew {...form.getFieldProps('password')} />
      <InlineError message={form.formError} />
      <Button label={t('signUp.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      <AuthFooter>
        <Text color="secondaryText">{t('signUp.hasAccount')}</Text>
        <Button variant="link" label={t('signIn.title')} onPress={() => navigation.goBack()} />
      </AuthFooter>
    </AuthLayout>
  );
}
