import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardSkeleton } from '../components/Board/BoardSkeleton';
import { ProjectScreen } from '../components/Project/ProjectScreen';
import { NoReleaseState } from '../components/Release/NoReleaseState';
import { ReleaseMenuSheet } from '../components/Release/ReleaseMenuSheet';
import { ReleaseSwitcherSheet } from '../components/Release/ReleaseSwitcherSheet';
import { useReleaseSubtitle } from '../components/Release/useReleaseSubtitle';
import { useSelectedRelease } from '../components/Release/useSelectedRelease';
import { ReleaseBoard } from '../components/ReleaseBoard/ReleaseBoard';
import { IconButton, useOverlay } from '../components/ui';
import { useProject } from '../hooks/useProjectData';

export function ReleaseBoardScreen({ route }) {
  const { t } = useTranslation('release');
  const { openSheet } = useOverlay();
  const project = useProject();
  const { release, selectRelease } = useSelectedRelease(route.params?.releaseId);
  const subtitle = useReleaseSubtitle(release);
  const releaseId = release?.id;
  const activityFilter = useMemo(() => ({ releaseId }), [releaseId]);

  if (!release) {
    return (
      <ProjectScreen
        title={t('title')}
        subtitle={project?.name}
        skeleton={<BoardSkeleton hasBanner columnCount={3} />}>
        <NoReleaseState />
      </ProjectScreen>
    );
  }

  const openSwitcher = () =>
    openSheet(<ReleaseSwitcherSheet selectedId={releaseId} onSelect={selectRelease} />);
  const openMenu = () => openSheet(<ReleaseMenuSheet releaseId={releaseId} />);
  return (
    <ProjectScreen
      title={release.name}
      subtitle={subtitle}
      onTitlePress={openSwitcher}
      actions={<IconButton icon="more-horizontal" label={t('menu.open')} onPress={openMenu} />}
      activity={{ filter: activityFilter, subtitle: release.name }}>
      <ReleaseBoard release={release} />
    </ProjectScreen>
  );
}
