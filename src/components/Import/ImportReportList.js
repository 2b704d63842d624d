import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countImportedItems, groupReportRows } from '../../domain/importReport';
import { spacing } from '../../theme';
import { Notice } from '../Form/Notice';
import { CardList, Pill, useAnnouncement } from '../ui';
import { ImportBanner } from './ImportBanner';
import { ImportCounts } from './ImportCounts';
import { LeftOutSection } from './LeftOutSection';
import { ReportRow } from './ReportRow';

const getRowKey = ({ row }) => String(row);
const renderRow = ({ item }) => <ReportRow row={item} />;

/**
 * The preview of an import or, with `isDone`, its result.
 * @param {{report: import('../../api/imports').ImportReport, fileName: string, isDone: boolean}} props
 */
export function ImportReportList({ report, fileName, isDone }) {
  const { t } = useTranslation('import');
  const groups = useMemo(() => groupReportRows(report), [report]);
  const groupNames = Object.keys(groups).filter((name) => groups[name].length > 0);
  const [selectedName, setSelectedName] = useState(groupNames[0]);
  const title = t(isDone ? 'summary.done' : 'summary.preview', {
    count: countImportedItems(report),
  });
  useAnnouncement(title);
  const messageLines = [`${t(`source.${report.source}`)} · ${fileName}`];
  if (groups.skipped.length > 0) {
    messageLines.unshift(t('summary.skipped', { count: groups.skipped.length }));
  }

  const header = (
    <View style={styles.header}>
      <ImportBanner
        icon={isDone ? 'check' : 'file-text'}
        title={title}
        message={messageLines.join('\n')}
      />
      <ImportCounts counts={report.counts} />
      <LeftOutSection leftOut={report.leftOut} />
      {groupNames.length > 0 ? (
        <View style={styles.pills}>
          {groupNames.map((name) => (
            <Pill
              key={name}
              label={t(`rows.${name}`, { count: groups[name].length })}
              isSelected={name === selectedName}
              onPress={() => setSelectedName(name)}
            />
          ))}
        </View>
      ) : (
        <Notice icon="check-circle" tone="green" message={t('rows.none')} />
      )}
    </View>
  );
  return (
    <CardList
      data={groups[selectedName]}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
});
