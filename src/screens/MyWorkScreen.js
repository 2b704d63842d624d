import { useTranslation } from 'react-i18next';

import { MyWorkList } from '../components/MyWork/MyWorkList';
import { ProjectScreen } from '../components/Project/ProjectScreen';
import { SearchButton } from '../components/Search/SearchButton';
import { formatCalendarDate } from '../domain/dates';
import { useProject, useToday } from '../hooks/useProjectData';

export function MyWorkScreen() {
  const { t } = useTranslation('myWork');
  const project = useProject();
  const today = formatCalendarDate(useToday(), 'EEEE d MMM');
  return (
    <ProjectScreen
      title={t('title')}
      subtitle={`${project?.name} · ${today}`}
      actions={<SearchButton />}>
      <MyWorkList />
    </ProjectScreen>
  );
}
