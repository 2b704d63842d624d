import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardSkeleton } from '../components/Board/BoardSkeleton';
import { ProjectScreen } from '../components/Project/ProjectScreen';
import { ScrumBoard } from '../components/ScrumBoard/ScrumBoard';
import { NoSprintState } from '../components/Sprint/NoSprintState';
import { SprintMenuSheet } from '../components/Sprint/SprintMenuSheet';
import { SprintSwitcherSheet } from '../components/Sprint/SprintSwitcherSheet';
import { IconButton, useOverlay } from '../components/ui';
import { useProject } from '../hooks/useProjectData';
import { useSelectedSprint } from '../components/Sprint/useSelectedSprint';
import { useSprintSubtitle } from '../components/Sprint/useSprintSubtitle';

export function ScrumBoardScreen({ route }) {
  const { t } = useTranslation('board');
  const project = useProject();
  const { openSheet } = useOverlay();
  const { sprint, selectSprint } = useSelectedSprint(route.params?.sprintId);
  const subtitle = useSprintSubtitle(sprint);
  const sprintId = sprint?.id;
  const activityFilter = useMemo(() => (sprintId ? { sprintId } : {}), [sprintId]);

  if (!sprint) {
    return (
      <ProjectScreen
        title={t('title')}
        subtitle={project?.name}
        skeleton={<BoardSkeleton hasBanner columnCount={3} />}
        activity={{ filter: activityFilter, subtitle: project?.name }}>
        <NoSprintState />
      </ProjectScreen>
    );
  }

  return (
    <ProjectScreen
      title={sprint.name}
      subtitle={subtitle}
      onTitlePress={() =>
        openSheet(<SprintSwitcherSheet selectedId={sprint.id} onSelect={selectSprint} />)
      }
      actions={
        <IconButton
          icon="more-horizontal"
          label={t('sprintMenu')}
          onPress={() => openSheet(<SprintMenuSheet sprintId={sprint.id} />)}
        />
      }
      activity={{ filter: activityFilter, subtitle: sprint.name }}>
      <ScrumBoard sprint={sprint} />
    </ProjectScreen>
  );
}
