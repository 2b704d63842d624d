import { useTranslation } from 'react-i18next';

import { TextField } from '../components/ui';
import { CreateFormScreen } from '../components/Workspaces/CreateFormScreen';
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
    <CreateFormScreen form={form} title={t('new')} submitLabel={t('create')}>
      <TextField
        autoFocus
        label={t('name')}
        hint={t('nameHint')}
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
    </CreateFormScreen>
  );
}
