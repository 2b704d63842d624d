import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NO_ISSUE_FILTER, SEVERITIES } from '../../domain/issues';
import { spacing } from '../../theme';
import { ClearFilterButton } from '../Board/ClearFilterButton';
import { AssigneeFilterSheet } from '../Item/AssigneeFilterSheet';
import { SEVERITY_APPEARANCE } from '../Item/itemAppearance';
import { ToneTile } from '../Item/ToneTile';
import { MenuSheet, Pill, useOverlay } from '../ui';
import { useFilterNames } from './useFilterNames';

function SeverityFilterSheet({ value, onChange }) {
  const { t } = useTranslation('issues');
  const options = [null, ...SEVERITIES].map((severity) => ({
    ...(severity
      ? {
          title: t(`common:severity.${severity}`),
          leading: <ToneTile {...SEVERITY_APPEARANCE[severity]} />,
        }
      : { title: t('filter.anySeverity'), icon: 'layers' }),
    isSelected: severity === value,
    onPress: () => onChange(severity),
  }));
  return <MenuSheet title={t('filter.severity.open')} options={options} />;
}

const FILTER_SHEETS = { severity: SeverityFilterSheet, assignee: AssigneeFilterSheet };

/**
 * @param {object} props
 * @param {import('../../domain/issues').IssueFilter} props.filter
 * @param {(filter: import('../../domain/issues').IssueFilter) => void} props.onChange
 */
export function IssueFilters({ filter, onChange }) {
  const { t } = useTranslation('issues');
  const { openSheet } = useOverlay();
  const names = useFilterNames(filter);

  function openFilterSheet(field) {
    const Sheet = FILTER_SHEETS[field];
    openSheet(
      <Sheet value={filter[field]} onChange={(value) => onChange({ ...filter, [field]: value })} />
    );
  }

  return (
    <View style={styles.row}>
      {Object.entries(names).map(([field, name]) => (
        <Pill
          key={field}
          hasChevron
          isSelected={name !== null}
          label={name ?? t(`filter.${field}.name`)}
          accessibilityLabel={[t(`filter.${field}.open`), name].filter(Boolean).join(': ')}
          onPress={() => openFilterSheet(field)}
          style={field === 'assignee' && styles.shrinkingPill}
        />
      ))}
      {(names.severity ?? names.assignee) !== null && (
        <ClearFilterButton label={t('filter.clear')} onPress={() => onChange(NO_ISSUE_FILTER)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  shrinkingPill: { flexShrink: 1 },
});
