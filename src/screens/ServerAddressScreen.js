import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../components/Auth/AuthLayout';
import { Button, InlineError, TextField } from '../components/ui';
import { formatServerUrl, parseServerUrl } from '../domain/serverUrl';
import { useAuthActions } from '../hooks/useAuthActions';
import { useRequestForm } from '../hooks/useRequestForm';
import { useSessionState } from '../hooks/useSession';

const VALIDATORS = { address: (address) => (parseServerUrl(address) ? null : 'invalidAddress') };

export function ServerAddressScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const serverUrl = useSessionState((state) => state.serverUrl);
  const { connectToServer } = useAuthActions();
  const form = useRequestForm({
    initialValues: { address: serverUrl ? formatServerUrl(serverUrl) : '' },
    validators: VALIDATORS,
    namespace: 'auth',
    async onSubmit({ address }) {
      await connectToServer(parseServerUrl(address));
      if (!navigation.isFocused()) return;
      if (navigation.canGoBack()) navigation.goBack();
      else navigation.replace('SignIn');
    },
  });
  const isUnencrypted = parseServerUrl(form.values.address)?.startsWith('http:');

  return (
    <AuthLayout title={t('server.title')} message={t('server.message')}>
      <TextField
        label={t('server.address')}
        placeholder={t('server.placeholder')}
        hint={isUnencrypted ? t('server.unencrypted') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('address')}
      />
      <InlineError message={form.formError} />
      <Button label={t('server.connect')} isLoading={form.isSubmitting} onPress={form.submit} />
      {serverUrl && (
        <Button variant="link" label={t('common:cancel')} onPress={() => navigation.goBack()} />
      )}
    </AuthLayout>
  );
}
