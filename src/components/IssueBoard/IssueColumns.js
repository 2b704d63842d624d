import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { buildIssueColumn, ISSUE_COLUMNS } from '../../domain/issues';
import { useOpenItem } from '../../hooks/useOpenItem';
import { spacing } from '../../theme';
import { COLUMN_GAP } from '../Board/boardColumns';
import { CardColumn } from '../Board/CardColumn';
import { ColumnRow } from '../Board/ColumnRow';
import { createActionProps } from '../Board/createActionProps';
import { Draggable } from '../Board/Draggable';
import { Icon, Text } from '../ui';
import { IssueCard } from './IssueCard';
import { SectionHeader } from './SectionHeader';
import { STATUS_GROUP, StatusZones } from './StatusZones';
import { useIssueActions } from './useIssueActions';

const COLUMN_ICONS = {
  unresolved: { name: 'alert-circle', tone: 'red' },
  fixed: { name: 'check-circle', tone: 'green' },
};

const DraggableIssueCard = memo(function DraggableIssueCard({ issue }) {
  const openItem = useOpenItem();
  const listIssueActions = useIssueActions();
  return (
    <Draggable itemId={issue.id} group={STATUS_GROUP}>
      <IssueCard
        issue={issue}
        onPress={() => openItem(issue.id)}
        {...createActionProps(listIssueActions(issue))}
      />
    </Draggable>
  );
});

function ColumnHeading({ column, issueCount }) {
  const { t } = useTranslation('issues');
  const name = t(`column.${column}`);
  return (
    <View
      accessible
      role="heading"
      aria-label={t('heading', { name, count: issueCount })}
      style={styles.heading}>
      <Icon size={16} {...COLUMN_ICONS[column]} />
      <Text variant="cardTitle" maxFontSizeMultiplier={1.3} style={styles.headingText}>
        {name} {issueCount}
      </Text>
    </View>
  );
}

function IssueColumn({ onToggleSection, ...columnProps }) {
  const scrollOffset = useSharedValue(0);
  const renderRow = useCallback(
    ({ item: row }) =>
      row.type === 'issue' ? (
        <DraggableIssueCard issue={row} />
      ) : (
        <SectionHeader section={row} onToggle={onToggleSection} />
      ),
    [onToggleSection]
  );
  return <CardColumn renderItem={renderRow} scrollOffset={scrollOffset} {...columnProps} />;
}

/**
 * @param {object} props
 * @param {object[]} props.issues In display order.
 * @param {string[]} props.collapsedStatuses
 * @param {(status: string) => void} props.onToggleSection Must be stable.
 * @param {string | null} props.addedItemId
 * @param {boolean} props.hasBottomInset
 */
export function IssueColumns({
  issues,
  collapsedStatuses,
  onToggleSection,
  addedItemId,
  hasBottomInset,
}) {
  const columns = useMemo(
    () =>
      Object.keys(ISSUE_COLUMNS).map((column) => ({
        column,
        ...buildIssueColumn(issues, column, collapsedStatuses),
      })),
    [issues, collapsedStatuses]
  );
  return (
    <>
      <View style={styles.headings}>
        {columns.map(({ column, issueCount }) => (
          <ColumnHeading key={column} column={column} issueCount={issueCount} />
        ))}
      </View>
      <ColumnRow hasBottomInset={hasBottomInset}>
        {columns.map(({ column, rows }) => (
          <IssueColumn
            key={column}
            testID={`column-${column}`}
            rows={rows}
            revealedId={addedItemId}
            onToggleSection={onToggleSection}
          />
        ))}
        <StatusZones />
      </ColumnRow>
    </>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.xs },
  headingText: { flexShrink: 1 },
});
