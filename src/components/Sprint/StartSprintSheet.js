import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../domain/dates';
import { calculateAverageVelocity, calculateSprintProgress } from '../../domain/progress';
import { findActiveSprint } from '../../domain/sprints';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useSprint, useSprints } from '../../hooks/useProjectData';
import { CommandButton } from '../Timebox/CommandButton';
import { SheetNote } from '../Timebox/SheetNote';
import { useOpenForm } from '../Timebox/useOpenForm';
import { useSheetRecord } from '../Timebox/useSheetRecord';
import { Button, OptionRow, SheetContent, useOverlay } from '../ui';
import { CloseSprintSheet } from './CloseSprintSheet';
import { useSprintItems } from './useSprintProgress';

function getBlockedReason(sprint, otherActiveSprint, t) {
  if (sprint.state !== 'planned') return t('start.alreadyStarted');
  if (otherActiveSprint) return t('start.otherActive', { name: otherActiveSprint.name });
  return sprint.endDate > sprint.startDate ? null : t('errors.invalid_dates');
}

function describeScope(items, t) {
  const { totalPoints, unestimatedCount } = calculateSprintProgress(items);
  const parts = [
    t('common:stories', { count: items.filter((item) => item.type === 'story').length }),
    t('common:points', { count: totalPoints }),
    unestimatedCount > 0 && t('unestimated', { count: unestimatedCount }),
  ];
  return parts.filter(Boolean).join(' · ');
}

/**
 * Shows what a planned sprint commits to, and starts it.
 * @param {{sprintId: string}} props
 */
export function StartSprintSheet({ sprintId }) {
  const { t } = useTranslation('sprint');
  const { openSheet } = useOverlay();
  const { startSprint } = useProjectActions();
  const openSprintForm = useOpenForm('SprintForm');
  const sprint = useSheetRecord(useSprint(sprintId));
  const sprints = useSprints();
  const items = useSprintItems(sprintId);
  const velocity = calculateAverageVelocity(sprints);
  const otherActiveSprint = findActiveSprint(sprints.filter(({ id }) => id !== sprintId));

  async function runCommand() {
    await startSprint(sprintId);
    return t('start.success', { name: sprint.name });
  }

  return (
    <SheetContent
      title={t('start.title', { name: sprint.name })}
      subtitle={describeScope(items, t)}>
      <OptionRow
        icon="calendar"
        title={formatDateRange(sprint.startDate, sprint.endDate)}
        subtitle={t('start.changeDates')}
        onPress={() => openSprintForm({ sprintId })}
      />
      {velocity !== null && (
        <SheetNote icon="bar-chart-2" text={t('start.velocity', { count: Math.round(velocity) })} />
      )}
      <CommandButton
        namespace="sprint"
        label={t('start.action')}
        offlineReason={t('start.offline')}
        blockedReason={getBlockedReason(sprint, otherActiveSprint, t)}
        runCommand={runCommand}
      />
      {otherActiveSprint && (
        <Button
          variant="link"
          label={t('close.title', { name: otherActiveSprint.name })}
          onPress={() =>
            openSheet(
              <CloseSprintSheet sprintId={otherActiveSprint.id} suggestedTargetId={sprintId} />
            )
          }
        />
      )}
    </SheetContent>
  );
}
