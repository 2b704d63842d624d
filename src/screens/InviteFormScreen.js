import { useTranslation } from 'react-i18next';

import { EmailField } from '../components/Auth/EmailField';
import { RequestFormScreen } from '../components/Form/RequestFormScreen';
import { InviteCodeSheet } from '../components/Members/InviteCodeSheet';
import { useOverlay } from '../components/ui';
import { validateEmail } from '../domain/validation';
import { useInviteActions } from '../hooks/useInvites';
import { useRequestForm } from '../hooks/useRequestForm';
import { useWorkspace } from '../hooks/useWorkspaces';

export function InviteFormScreen({ navigation, route }) {
  const { t } = useTranslation('members', { keyPrefix: 'form' });
  const { workspaceId } = route.params;
  const workspace = useWorkspace(workspaceId);
  const { openSheet } = useOverlay();
  const { createInvite } = useInviteActions();
  const form = useRequestForm({
    initialValues: { email: '' },
    validators: { email: validateEmail },
    async onSubmit({ email }) {
      const invite = await createInvite(workspaceId, email);
      if (navigation.isFocused()) navigation.goBack();
      openSheet(<InviteCodeSheet invite={invite} />);
    },
  });

  return (
    <RequestFormScreen
      form={form}
      title={t('title')}
      subtitle={workspace?.name}
      submitLabel={t('submit')}>
      {/* Autofill would offer the admin's own address. */}
      <EmailField
        autoFocus
        autoComplete="off"
        textContentType="none"
        placeholder={t('placeholder')}
        hint={t('hint')}
        {...form.getFieldProps('email')}
      />
    </RequestFormScreen>
  );
}
