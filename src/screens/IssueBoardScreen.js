import { useTranslation } from 'react-i18next';

import { BoardSkeleton } from '../components/Board/BoardSkeleton';
import { IssueBoard } from '../components/IssueBoard/IssueBoard';
import { ProjectScreen } from '../components/Project/ProjectScreen';
import { SearchButton } from '../components/Search/SearchButton';
import { countUnresolvedIssues } from '../domain/issues';
import { useItems, useProject } from '../hooks/useProjectData';

const ACTIVITY_FILTER = { board: 'issues' };

export function IssueBoardScreen() {
  const { t } = useTranslation('issues');
  const project = useProject();
  const count = countUnresolvedIssues(useItems());
  return (
    <ProjectScreen
      title={t('title')}
      subtitle={t('subtitle', { project: project?.name, count })}
      skeleton={<BoardSkeleton columnCount={2} />}
      actions={<SearchButton />}
      activity={{ filter: ACTIVITY_FILTER, subtitle: t('title') }}>
      <IssueBoard />
    </ProjectScreen>
  );
}
