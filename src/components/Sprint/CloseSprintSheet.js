import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDateRange } from '../../domain/dates';
import { countUnfinishedItems, getPlannedSprints } from '../../domain/sprints';
import { useOpenBoard } from '../../hooks/useOpenBoard';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useSprint, useSprints } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { CommandButton } from '../Timebox/CommandButton';
import { useSheetRecord } from '../Timebox/useSheetRecord';
import { OptionRow, ProgressBar, SheetContent, Text } from '../ui';
import { NewSprintButton } from './NewSprintButton';
import { useSprintItems, useSprintProgress } from './useSprintProgress';

function describeMove({ storyCount, issueCount }, t) {
  if (issueCount === 0) return t('close.moveStories', { count: storyCount });
  if (storyCount === 0) return t('close.moveIssues', { count: issueCount });
  return t('close.moveItems', { count: storyCount + issueCount });
}

function TargetOptions({ plannedSprints, targetId, onSelect }) {
  const { t } = useTranslation('sprint');
  return (
    <>
      {plannedSprints.map(({ id, name, startDate, endDate }, index) => {
        const dates = formatDateRange(startDate, endDate);
        return (
          <OptionRow
            key={id}
            icon="repeat"
            title={name}
            subtitle={index === 0 ? t('close.nextSprint', { dates }) : dates}
            isSelected={id === targetId}
            onPress={() => onSelect(id)}
          />
        );
      })}
      <OptionRow
        icon="list"
        title={t('close.backlog')}
        subtitle={t('close.backlogHint')}
        isSelected={targetId === null}
        onPress={() => onSelect(null)}
      />
    </>
  );
}

/**
 * Closes the active sprint, moves its unfinished work, and then shows where that went.
 * @param {{sprintId: string, suggestedTargetId?: string}} props The default target is the next
 *   planned sprint, or else the backlog.
 */
export function CloseSprintSheet({ sprintId, suggestedTargetId }) {
  const { t } = useTranslation('sprint');
  const navigation = useNavigation();
  const openBoard = useOpenBoard();
  const { closeSprint } = useProjectActions();
  const sprint = useSheetRecord(useSprint(sprintId));
  const plannedSprints = getPlannedSprints(useSprints());
  const { donePoints, totalPoints } = useSprintProgress(sprint);
  const liveCounts = countUnfinishedItems(useSprintItems(sprintId));
  // Closing empties the sprint before the sheet has gone, so the counts stop at the press.
  const [submittedCounts, setSubmittedCounts] = useState(null);
  const [selectedId, setSelectedId] = useState(suggestedTargetId ?? plannedSprints[0]?.id);

  const counts = submittedCounts ?? liveCounts;
  const hasUnfinishedWork = counts.storyCount + counts.issueCount > 0;
  const targetId = plannedSprints.some(({ id }) => id === selectedId) ? selectedId : null;
  const progressText = t('pointsDone', { done: donePoints, count: totalPoints });

  async function runCommand() {
    setSubmittedCounts(liveCounts);
    try {
      await closeSprint(sprintId, targetId);
    } catch (error) {
      setSubmittedCounts(null);
      throw error;
    }
    return t('close.success', { name: sprint.name });
  }

  function showDestination() {
    const destinationId = hasUnfinishedWork ? targetId : (suggestedTargetId ?? sprintId);
    if (destinationId) navigation.navigate('ScrumBoard', { sprintId: destinationId });
    else openBoard('Backlog', { view: 'noSprint' });
  }

  return (
    <SheetContent title={t('close.title', { name: sprint.name })} subtitle={progressText}>
      <ProgressBar ratio={totalPoints > 0 ? donePoints / totalPoints : 0} label={progressText} />
      {hasUnfinishedWork ? (
        <>
          <Text variant="label" color="secondaryText" style={styles.prompt}>
            {describeMove(counts, t)}
          </Text>
          <TargetOptions
            plannedSprints={plannedSprints}
            targetId={targetId}
            onSelect={setSelectedId}
          />
          <NewSprintButton closeSprintId={sprintId} />
        </>
      ) : (
        <Text color="secondaryText" style={styles.prompt}>
          {t('close.nothingUnfinished')}
        </Text>
      )}
      <CommandButton
        namespace="sprint"
        label={t('close.action')}
        offlineReason={t('close.offline')}
        blockedReason={sprint.state === 'closed' ? t('errors.sprint_closed') : null}
        runCommand={runCommand}
        onSuccess={showDestination}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: spacing.xs } });
