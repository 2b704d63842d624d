import { useTranslation } from 'react-i18next';

import { RequestFormScreen } from '../components/Form/RequestFormScreen';
import { TextField } from '../components/ui';
import { validateName } from '../domain/validation';
import { useRequestForm } from '../hooks/useRequestForm';
import { useWorkspaceActions } from '../hooks/useWorkspaces';

export function WorkspaceFormScreen({ navigation }) {
  const { t } = useTranslation('workspaces', { keyPrefix: 'workspaces' });
  const { createWorkspace } = useWorkspaceActions();
  const form = useRequestForm({
    initialValues: { name: '' },
    validators: { name: validateName },
    async onSubmit(values) {
      const workspace = await createWorkspace(values);
      if (navigation.isFocused()) navigation.replace('ProjectList', { workspaceId: workspace.id });
    },
  });

  return (
    <RequestFormScreen form={form} title={t('new')} submitLabel={t('create')}>
      <TextField
        autoFocus
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
    </RequestFormScreen>
  );
}
