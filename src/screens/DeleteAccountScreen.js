import { useTranslation } from 'react-i18next';

import { PasswordField } from '../components/Auth/PasswordField';
import { Notice } from '../components/Form/Notice';
import { RequestFormScreen } from '../components/Form/RequestFormScreen';
import { Text } from '../components/ui';
import { validateSecret } from '../domain/validation';
import { useAccountActions, useProfile } from '../hooks/useAccount';
import { useRequestForm } from '../hooks/useRequestForm';
import { useWorkspaces } from '../hooks/useWorkspaces';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const { email } = useProfile();
  const { deleteAccount } = useAccountActions();
  const soleWorkspaces = useWorkspaces().data?.filter(({ memberCount }) => memberCount === 1) ?? [];
  const form = useRequestForm({
    initialValues: { password: '' },
    validators: { password: validateSecret },
    onSubmit: ({ password }) => deleteAccount(password),
  });

  return (
    <RequestFormScreen
      isDestructive
      form={form}
      title={t('title')}
      subtitle={email}
      submitLabel={t('submit')}>
      <Notice icon="alert-triangle" tone="red" message={t('warning')} />
      <Text color="secondaryText">{t('consequences')}</Text>
      {soleWorkspaces.length > 0 && (
        <Text weight="bold">
          {t('soleWorkspaces', { names: soleWorkspaces.map(({ name }) => name).join(', ') })}
        </Text>
      )}
      <PasswordField {...form.getFieldProps('password')} />
    </RequestFormScreen>
  );
}
