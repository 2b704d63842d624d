import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Badge, Card, Text } from '../ui';

/** A skipped or changed row of the file, with its reasons. */
export const ReportRow = memo(function ReportRow({ row: { row, title, isSkipped, reasons } }) {
  const { t } = useTranslation('import');
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Text
          variant="cardTitle"
          color={title ? 'text' : 'secondaryText'}
          numberOfLines={2}
          style={styles.title}>
          {title || t('rows.untitled')}
        </Text>
        <Badge label={t('rows.number', { row })} tone={isSkipped ? 'neutral' : 'amber'} />
      </View>
      {reasons.map(({ code, value, replacement }, index) => (
        <Text key={index} variant="control" weight="medium" color="secondaryText">
          {t(`reasons.${code}`, { value, replacement })}
        </Text>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
