import { useTranslation } from 'react-i18next';

import { Notice } from '../components/Form/Notice';
import { RequestFormScreen } from '../components/Form/RequestFormScreen';
import { TextField, useOverlay } from '../components/ui';
import { useProjectSettings } from '../hooks/useProjectSettings';
import { useRequestForm } from '../hooks/useRequestForm';
import { useReturnToPicker } from '../hooks/useReturnToPicker';

export function DeleteProjectScreen({ route }) {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteProject' });
  const { project } = route.params;
  const { name, key, workspaceId } = project;
  const { showToast } = useOverlay();
  const { deleteProject } = useProjectSettings(project);
  const returnToPicker = useReturnToPicker();
  const form = useRequestForm({
    namespace: 'settings',
    initialValues: { key: '' },
    validators: { key: (text) => (text.trim().toUpperCase() === key ? null : 'keyMismatch') },
    async onSubmit() {
      await deleteProject();
      returnToPicker(workspaceId);
      showToast({ message: t('done', { name }) });
    },
  });

  return (
    <RequestFormScreen
      isDestructive
      form={form}
      title={t('title')}
      subtitle={name}
      submitLabel={t('submit')}>
      <Notice icon="alert-triangle" tone="red" message={t('warning', { name })} />
      <TextField
        label={t('confirmation', { key })}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getFieldProps('key')}
      />
    </RequestFormScreen>
  );
}
