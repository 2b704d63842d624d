import { useTranslation } from 'react-i18next';

import { PasswordField } from '../components/Auth/PasswordField';
import { Notice } from '../components/Form/Notice';
import { RequestFormScreen } from '../components/Form/RequestFormScreen';
import { useFinishForm } from '../components/Form/useFinishForm';
import { validatePassword, validateSecret } from '../domain/validation';
import { useAccountActions } from '../hooks/useAccount';
import { useRequestForm } from '../hooks/useRequestForm';

export function ChangePasswordScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'password' });
  const { changePassword } = useAccountActions();
  const finishForm = useFinishForm();
  const form = useRequestForm({
    initialValues: { currentPassword: '', newPassword: '' },
    validators: { currentPassword: validateSecret, newPassword: validatePassword },
    async onSubmit(passwords) {
      await changePassword(passwords);
      finishForm(t('done'));
    },
  });

  return (
    <RequestFormScreen form={form} title={t('title')} submitLabel={t('submit')}>
      <Notice icon="smartphone" tone="neutral" message={t('notice')} />
      <PasswordField autoFocus label={t('current')} {...form.getFieldProps('currentPassword')} />
      <PasswordField isNew label={t('new')} {...form.getFieldProps('newPassword')} />
    </RequestFormScreen>
  );
}
