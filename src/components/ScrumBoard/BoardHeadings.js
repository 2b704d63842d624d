import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupByColumn } from '../../domain/sprintLanes';
import { spacing } from '../../theme';
import { ClearFilterButton } from '../Board/ClearFilterButton';
import { ColumnHeadings } from '../Board/ColumnHeadings';
import { AssigneeFilterSheet } from '../Item/AssigneeFilterSheet';
import { SmallControl } from '../Item/SmallControl';
import { useAssigneeFilterName } from '../Item/useAssigneeFilterName';
import { Icon, Pill, useOverlay } from '../ui';
import { COLUMN_INSET } from './laneMetrics';
import { useLaneStyles } from './useLaneStyles';

const FILTER_ICON_SIZE = 16;

/** The column headings with their card counts, and the assignee filter. */
export function BoardHeadings({ lanes, assigneeFilter, onChangeFilter }) {
  const { t } = useTranslation('board');
  const laneStyles = useLaneStyles();
  const { openSheet } = useOverlay();
  const name = useAssigneeFilterName(assigneeFilter);
  const openFilter = () =>
    openSheet(<AssigneeFilterSheet value={assigneeFilter} onChange={onChangeFilter} />);

  return (
    <>
      {assigneeFilter !== null && (
        <View style={styles.filters}>
          <Pill
            isSelected
            hasChevron
            icon="filter"
            label={name}
            accessibilityLabel={t('filter.change', { name })}
            onPress={openFilter}
            style={styles.filterPill}
          />
          <ClearFilterButton label={t('filter.clear')} onPress={() => onChangeFilter(null)} />
        </View>
      )}
      {lanes.length > 0 && (
        <View style={[laneStyles.headingRow, styles.aboveList]}>
          <ColumnHeadings
            cardsByColumn={groupByColumn(lanes.flatMap((lane) => lane.cards))}
            style={laneStyles.headings}
          />
          {assigneeFilter === null && (
            <View style={styles.filterButton}>
              <SmallControl size={FILTER_ICON_SIZE} label={t('filter.open')} onPress={openFilter}>
                <Icon name="filter" size={FILTER_ICON_SIZE} color="secondaryText" />
              </SmallControl>
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  // The filter button's touch target overlaps the list.
  aboveList: { zIndex: 1 },
  filterPill: { flexShrink: 1 },
  filterButton: { position: 'absolute', right: COLUMN_INSET },
});
