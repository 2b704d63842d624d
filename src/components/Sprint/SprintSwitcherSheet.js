import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sortSprints } from '../../domain/sprints';
import { useSprints } from '../../hooks/useProjectData';
import { Button, OptionRow, SheetContent, useOverlay } from '../ui';
import { NewSprintButton } from './NewSprintButton';
import { useSprintProgress } from './useSprintProgress';
import { useSprintSubtitle } from './useSprintSubtitle';

const STATE_ICONS = { active: 'play', planned: 'repeat', closed: 'archive' };
const PAGE_SIZE = 8;

function SprintOption({ sprint, ...props }) {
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
export function SprintSwitcherSheet({ selectedId, onSelect }) {
  const { t } = useTranslation('sprint');
  const { closeSheet } = useOverlay();
  const sprints = sortSprints(useSprints());
  const [visibleCount, setVisibleCount] = useState(() =>
    Math.max(PAGE_SIZE, sprints.findIndex(({ id }) => id === selectedId) + 1)
  );

  function handleSelect(sprintId) {
    closeSheet();
    onSelect(sprintId);
  }

  return (
    <SheetContent title={t('switcher.title')}>
      {sprints.slice(0, visibleCount).map((sprint) => (
        <SprintOption
          key={sprint.id}
          sprint={sprint}
          isSelected={sprint.id === selectedId}
          onPress={() => handleSelect(sprint.id)}
        />
      ))}
      {sprints.length > visibleCount && (
        <Button
          isCompact
          variant="secondary"
          label={t('switcher.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <NewSprintButton />
    </SheetContent>
  );
}
