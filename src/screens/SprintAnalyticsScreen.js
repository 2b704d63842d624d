import { useTranslation } from 'react-i18next';

import { SprintAnalytics } from '../components/Analytics/SprintAnalytics';
import { ProjectScreen } from '../components/Project/ProjectScreen';
import { NoSprintState } from '../components/Sprint/NoSprintState';
import { SprintSwitcherSheet } from '../components/Sprint/SprintSwitcherSheet';
import { useSelectedSprint } from '../components/Sprint/useSelectedSprint';
import { useOverlay } from '../components/ui';
import { useGoBack } from '../hooks/useGoBack';

export function SprintAnalyticsScreen({ route }) {
  const { t } = useTranslation('navigation');
  const goBack = useGoBack();
  const { openSheet } = useOverlay();
  const { sprint, selectSprint } = useSelectedSprint(route.params?.sprintId);
  const openSwitcher = () =>
    openSheet(<SprintSwitcherSheet selectedId={sprint.id} onSelect={selectSprint} />);
  return (
    <ProjectScreen
      title={t('routes.SprintAnalytics')}
      subtitle={sprint?.name}
      onBack={goBack}
      onSubtitlePress={sprint && openSwitcher}>
      {sprint ? <SprintAnalytics key={sprint.id} sprint={sprint} /> : <NoSprintState />}
    </ProjectScreen>
  );
}
