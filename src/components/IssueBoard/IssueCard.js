import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useItemKey, useRelease, useSprint } from '../../hooks/useProjectData';
import { spacing } from '../../theme';
import { useCardFrameStyle } from '../Board/useCardFrameStyle';
import { useItemLabel } from '../Board/useItemLabel';
import { AssigneeButton } from '../Item/AssigneeButton';
import { CommentCount } from '../Item/CommentCount';
import { ItemSyncMark } from '../Item/ItemSyncMark';
import { SeverityBadge } from '../Item/SeverityBadge';
import { SmallControl } from '../Item/SmallControl';
import { Icon, Text, Touchable, useOverlay } from '../ui';
import { IssueMenuSheet } from './IssueMenuSheet';

const CARD_PADDING = 10;
const CONTROL_SIZE = 22;

function PlanLabel({ icon, record }) {
  if (!record) return null;
  return (
    <View style={styles.planLabel}>
      <Icon name={icon} size={11} color="secondaryText" />
      <Text
        variant="caption"
        weight="semibold"
        color="secondaryText"
        numberOfLines={1}
        style={styles.shrink}>
        {record.name}
      </Text>
    </View>
  );
}

/**
 * @param {object} props Also takes the props of Touchable.
 * @param {object} props.issue
 * @param {boolean} [props.isLifted]
 */
export function IssueCard({ issue, isLifted = false, ...touchableProps }) {
  const { t } = useTranslation('issues');
  const frameStyle = useCardFrameStyle(isLifted);
  const { openSheet } = useOverlay();
  const itemKey = useItemKey(issue);
  const sprint = useSprint(issue.sprintId);
  const release = useRelease(issue.releaseId);
  const severity = t(`common:severity.${issue.severity}`);
  const label = t('cardLabel', { item: useItemLabel(issue), severity });

  return (
    <View style={frameStyle}>
      <Touchable label={label} style={styles.content} {...touchableProps}>
        <View style={styles.line}>
          <SeverityBadge severity={issue.severity} />
        </View>
        <Text weight="semibold" numberOfLines={4}>
          {issue.title}
        </Text>
        {(sprint || release) && (
          <View style={styles.plan}>
            <PlanLabel icon="repeat" record={sprint} />
            <PlanLabel icon="flag" record={release} />
          </View>
        )}
        <View style={styles.line}>
          <Text
            variant="metadata"
            color="secondaryText"
            maxFontSizeMultiplier={1.5}
            style={styles.shrink}>
            {itemKey}
          </Text>
          <CommentCount item={issue} />
          <ItemSyncMark itemId={issue.id} />
        </View>
      </Touchable>
      {/* Siblings of the button, because screen readers skip a control inside another. */}
      <View style={[styles.control, styles.top]}>
        <SmallControl
          size={CONTROL_SIZE}
          label={t('board:laneMenu', { title: issue.title })}
          onPress={() => openSheet(<IssueMenuSheet issueId={issue.id} />)}>
          <Icon name="more-horizontal" size={CONTROL_SIZE} color="secondaryText" />
        </SmallControl>
      </View>
      <View style={[styles.control, styles.bottom]}>
        <AssigneeButton item={issue} size={CONTROL_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: CARD_PADDING, paddingVertical: spacing.sm },
  line: {
    minHeight: CONTROL_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    paddingRight: CONTROL_SIZE + spacing.xs,
  },
  plan: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  planLabel: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  shrink: { flexShrink: 1 },
  control: { position: 'absolute', right: CARD_PADDING },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.sm },
});
