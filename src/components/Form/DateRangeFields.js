import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countRangeDays, moveRangeStart, validateDateRange } from '../../domain/dateRange';
import { addCalendarDays } from '../../domain/dates';
import { useDevice } from '../../hooks/useDevice';
import { spacing } from '../../theme';
import { Button, InlineError, Text } from '../ui';

/**
 * Two date pickers, with the range's length or its error under them.
 * @param {object} props
 * @param {{startDate: string, endDate: string | null}} props.range
 * @param {(range: {startDate: string, endDate: string | null}) => void} props.onChange
 * @param {{min: 1|2, max: number}} props.dayLimits
 * @param {string} props.endLabel
 * @param {string} [props.suggestedEndDate] Makes the end optional. Adding one starts from this date.
 */
export function DateRangeFields({ range, onChange, dayLimits, endLabel, suggestedEndDate }) {
  const { t } = useTranslation('sprint');
  const { DatePicker } = useDevice();
  const error = validateDateRange(range, dayLimits);
  const setEndDate = (endDate) => onChange({ startDate: range.startDate, endDate });
  const hasEnd = range.endDate !== null;
  return (
    <View style={styles.container}>
      <View style={styles.pickers}>
        <DatePicker
          label={t('dates.start')}
          value={range.startDate}
          onChange={(startDate) => onChange(moveRangeStart(range, startDate, dayLimits))}
        />
        {hasEnd && (
          <DatePicker
            label={endLabel}
            value={range.endDate}
            minimumDate={addCalendarDays(range.startDate, dayLimits.min - 1)}
            onChange={setEndDate}
          />
        )}
      </View>
      {error && <InlineError message={t(`dates.${error}`, { count: dayLimits.max })} />}
      {hasEnd && !error && (
        <Text variant="metadata" color="secondaryText">
          {t('dates.length', { count: countRangeDays(range) })}
        </Text>
      )}
      {suggestedEndDate && (
        <Button
          variant="link"
          icon={hasEnd ? 'x' : 'plus'}
          label={t(hasEnd ? 'dates.removeEnd' : 'dates.addEnd')}
          onPress={() => setEndDate(hasEnd ? null : suggestedEndDate)}
          style={styles.endToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  // Stacked, because the iOS calendar opens inline and needs the whole width.
  pickers: { gap: spacing.lg },
  endToggle: { alignSelf: 'flex-start' },
});
