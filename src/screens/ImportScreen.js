import { useTranslation } from 'react-i18next';

import { ImportFlow } from '../components/Import/ImportFlow';
import { ProjectStatusGate } from '../components/Project/ProjectStatusGate';
import { StackScreen } from '../components/Settings/StackScreen';
import { EmptyState } from '../components/ui';
import { useIsAdmin, useProject } from '../hooks/useProjectData';

export function ImportScreen() {
  const { t } = useTranslation('import');
  const project = useProject();
  const isAdmin = useIsAdmin();
  return (
    <StackScreen title={t('title')} subtitle={project?.name}>
      <ProjectStatusGate>
        {isAdmin ? (
          <ImportFlow key={project.id} projectId={project.id} />
        ) : (
          <EmptyState
            isScrollable
            icon="lock"
            title={t('adminsOnly.title')}
            message={t('adminsOnly.message')}
          />
        )}
      </ProjectStatusGate>
    </StackScreen>
  );
}
