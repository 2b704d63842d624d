import { useTranslation } from 'react-i18next';

import { sortSprints } from '../../domain/sprints';
import { useSprints } from '../../hooks/useProjectData';
import { SwitcherSheet } from '../Timebox/SwitcherSheet';
import { OptionRow } from '../ui';
import { NewSprintButton } from './NewSprintButton';
import { useSprintProgress } from './useSprintProgress';
import { useSprintSubtitle } from './useSprintSubtitle';

const STATE_ICONS = { active: 'play', planned: 'repeat', closed: 'archive' };

function SprintOption({ record: sprint, ...props }) {
  const { t } = useTranslation('sprint');
  const subtitle = useSprintSubtitle(sprint);
  const { donePoints, totalPoints } = useSprintProgress(sprint);
  const points =
    sprint.state === 'planned'
      ? t('common:pointsShort', { count: totalPoints })
      : t('switcher.points', { done: donePoints, total: totalPoints });
  return (
    <OptionRow
      icon={STATE_ICONS[sprint.state]}
      title={sprint.name}
      subtitle={`${subtitle} · ${points}`}
      {...props}
    />
  );
}

/**
 * Lists the project's sprints, the active one first.
 * @param {{selectedId: string, onSelect: (sprintId: string) => void}} props
 */
export function SprintSwitcherSheet(props) {
  const sprints = sortSprints(useSprints());
  return (
    <SwitcherSheet namespace="sprint" records={sprints} Option={SprintOption} {...props}>
      <NewSprintButton />
    </SwitcherSheet>
  );
}
