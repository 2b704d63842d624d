import { useTranslation } from 'react-i18next';

import { RequestFormScreen } from '../components/Form/RequestFormScreen';
import { TextField } from '../components/ui';
import { suggestProjectKey } from '../domain/projectKey';
import { validateName, validateProjectKey } from '../domain/validation';
import { useOpenProject } from '../hooks/useOpenProject';
import { useRequestForm } from '../hooks/useRequestForm';
import { useProjects, useWorkspace, useWorkspaceActions } from '../hooks/useWorkspaces';

const normalizeKey = (key) => key.trim().toUpperCase();

const VALIDATORS = { name: validateName, key: (key) => validateProjectKey(normalizeKey(key)) };

export function ProjectFormScreen({ navigation, route }) {
  const { t } = useTranslation('workspaces', { keyPrefix: 'projects' });
  const { workspaceId } = route.params;
  const workspace = useWorkspace(workspaceId);
  const usedKeys = useProjects(workspaceId).data?.map(({ key }) => key) ?? [];
  const { createProject } = useWorkspaceActions();
  const openProject = useOpenProject();
  const form = useRequestForm({
    initialValues: { name: '', key: '' },
    validators: VALIDATORS,
    async onSubmit({ name, key }) {
      const project = await createProject({ workspaceId, name, key: normalizeKey(key) });
      if (navigation.isFocused()) openProject(project.id);
    },
  });
  const { name, key } = form.values;

  function handleNameChange(nextName) {
    const isKeySuggested = key === '' || key === suggestProjectKey(name, usedKeys);
    form.setValue('name', nextName);
    if (isKeySuggested) form.setValue('key', suggestProjectKey(nextName, usedKeys));
  }

  return (
    <RequestFormScreen
      form={form}
      title={t('new')}
      subtitle={workspace?.name}
      submitLabel={t('create')}>
      <TextField
        autoFocus
        label={t('name')}
        {...form.getFieldProps('name')}
        onChangeText={handleNameChange}
      />
      {/* Rewriting the text to capitals while it is typed makes Android keyboards repeat letters. */}
      <TextField
        label={t('key')}
        hint={VALIDATORS.key(key) ? t('keyHint') : t('keyExample', { key: normalizeKey(key) })}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getFieldProps('key')}
      />
    </RequestFormScreen>
  );
}
