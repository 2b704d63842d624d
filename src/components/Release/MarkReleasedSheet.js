import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getOpenReleases } from '../../domain/releases';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useRelease, useReleases } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { CommandButton } from '../Timebox/CommandButton';
import { useSheetRecord } from '../Timebox/useSheetRecord';
import { OptionRow, ProgressBar, SheetContent, Text } from '../ui';
import { NewReleaseButton } from './NewReleaseButton';
import { ReleaseOption } from './ReleaseOption';
import { useReleaseSummary } from './useReleaseItems';

/** A target is another release's id, null for no release, or the id of `release` itself. */
function TargetOptions({ release, otherReleases, targetId, onSelect }) {
  const { t } = useTranslation('release');
  const getTargetProps = (id) => ({ isSelected: id === targetId, onPress: () => onSelect(id) });
  return (
    <>
      {otherReleases.map((other) => (
        <ReleaseOption key={other.id} record={other} {...getTargetProps(other.id)} />
      ))}
      <OptionRow
        icon="list"
        title={t('item:noRelease')}
        subtitle={t('markReleased.unplanHint')}
        {...getTargetProps(null)}
      />
      <OptionRow
        icon="package"
        title={t('markReleased.keep', { name: release.name })}
        subtitle={t('markReleased.keepHint')}
        {...getTargetProps(release.id)}
      />
      <NewReleaseButton sourceReleaseId={release.id} />
    </>
  );
}

/**
 * Marks a release as released, and moves its unfinished work.
 * @param {{releaseId: string, suggestedTargetId?: string}} props The default target is the next
 *   open release, or else no release.
 */
export function MarkReleasedSheet({ releaseId, suggestedTargetId }) {
  const { t } = useTranslation('release');
  const navigation = useNavigation();
  const { markReleased } = useProjectActions();
  const release = useSheetRecord(useRelease(releaseId));
  const otherReleases = getOpenReleases(useReleases()).filter(({ id }) => id !== releaseId);
  const liveSummary = useReleaseSummary(releaseId);
  // The command moves items out before the sheet has gone, so the figures stop at the press.
  const [submittedSummary, setSubmittedSummary] = useState(null);
  const [selectedId, setSelectedId] = useState(suggestedTargetId ?? otherReleases[0]?.id);

  const { doneCount, totalCount, percent } = submittedSummary ?? liveSummary;
  const unfinishedCount = totalCount - doneCount;
  const isSelectable = [release, ...otherReleases].some(({ id }) => id === selectedId);
  const targetId = isSelectable ? selectedId : null;
  const progressText = t('board:doneOfTotal', { done: doneCount, total: totalCount });

  async function runCommand() {
    // Without a visible choice, an item that a teammate has just added stays where it is.
    const shouldMove = unfinishedCount > 0 && targetId !== releaseId;
    setSubmittedSummary(liveSummary);
    try {
      await markReleased(releaseId, shouldMove ? { targetReleaseId: targetId } : {});
    } catch (error) {
      setSubmittedSummary(null);
      throw error;
    }
    return t('markReleased.success', { name: release.name });
  }

  return (
    <SheetContent title={t('markReleased.title', { name: release.name })} subtitle={progressText}>
      <ProgressBar ratio={percent / 100} label={progressText} />
      <Text
        variant={unfinishedCount > 0 ? 'label' : 'body'}
        color="secondaryText"
        style={styles.prompt}>
        {t('markReleased.move', { count: unfinishedCount })}
      </Text>
      {unfinishedCount > 0 && (
        <TargetOptions
          release={release}
          otherReleases={otherReleases}
          targetId={targetId}
          onSelect={setSelectedId}
        />
      )}
      <CommandButton
        namespace="release"
        label={t('markReleased.action')}
        offlineReason={t('markReleased.offline')}
        blockedReason={release.state === 'released' ? t('errors.release_released') : null}
        runCommand={runCommand}
        onSuccess={() => navigation.navigate('ReleaseBoard', { releaseId })}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: spacing.xs } });
