import { useTranslation } from 'react-i18next';

import { NameForm } from '../components/Settings/NameForm';
import { useProjectSettings } from '../hooks/useProjectSettings';

export function ProjectNameScreen({ route }) {
  const { t } = useTranslation('settings');
  const { project } = route.params;
  const { updateProject } = useProjectSettings(project);
  return (
    <NameForm
      title={t('workspaces:projects.name')}
      name={project.name}
      hint={t('project.nameHint', { key: project.key })}
      onSave={(name) => updateProject({ name })}
    />
  );
}
