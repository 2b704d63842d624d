import { useTranslation } from 'react-i18next';

import { CodeField } from '../components/Auth/CodeField';
import { RequestFormScreen } from '../components/Form/RequestFormScreen';
import { useOverlay } from '../components/ui';
import { validateSecret } from '../domain/validation';
import { useRequestForm } from '../hooks/useRequestForm';
import { useWorkspaceActions } from '../hooks/useWorkspaces';

export function JoinWorkspaceScreen({ navigation }) {
  const { t } = useTranslation('members', { keyPrefix: 'join' });
  const { showToast } = useOverlay();
  const { joinWorkspace } = useWorkspaceActions();
  const form = useRequestForm({
    initialValues: { code: '' },
    validators: { code: validateSecret },
    async onSubmit({ code }) {
      const { id, name } = await joinWorkspace(code);
      if (navigation.isFocused()) navigation.replace('ProjectList', { workspaceId: id });
      showToast({ message: t('done', { name }) });
    },
  });

  return (
    <RequestFormScreen form={form} title={t('title')} submitLabel={t('submit')}>
      <CodeField autoFocus label={t('code')} hint={t('hint')} {...form.getFieldProps('code')} />
    </RequestFormScreen>
  );
}
