import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countRangeDays, moveRangeStart, validateDateRange } from '../../domain/dateRange';
import { addCalendarDays } from '../../domain/dates';
import { useDevice } from '../../hooks/useDevice';
import { spacing } from '../../theme';
import { InlineError, Text } from '../ui';

/**
 * Two date pickers, with the range's length or its error under them.
 * @param {object} props
 * @param {{startDate: string, endDate: string}} props.range
 * @param {(range: {startDate: string, endDate: string}) => void} props.onChange
 * @param {number} props.maxDayCount
 * @param {string} props.endLabel
 */
export function DateRangeFields({ range, onChange, maxDayCount, endLabel }) {
  const { t } = useTranslation('sprint');
  const { DatePicker } = useDevice();
  const error = validateDateRange(range, maxDayCount);
  return (
    <View style={styles.container}>
      <View style={styles.pickers}>
        <DatePicker
          label={t('dates.start')}
          value={range.startDate}
          onChange={(startDate) => onChange(moveRangeStart(range, startDate))}
        />
        <DatePicker
          label={endLabel}
          value={range.endDate}
          minimumDate={addCalendarDays(range.startDate, 1)}
          onChange={(endDate) => onChange({ startDate: range.startDate, endDate })}
        />
      </View>
      {error ? (
        <InlineError message={t(`dates.${error}`, { count: maxDayCount })} />
      ) : (
        <Text variant="metadata" color="secondaryText">
          {t('dates.length', { count: countRangeDays(range) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  // Stacked, because the iOS calendar opens inline and needs the whole width.
  pickers: { gap: spacing.lg },
});
