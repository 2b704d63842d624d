import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCalendarDate } from '../../domain/dates';
import { spacing } from '../../theme';
import { Text } from '../ui';

function formatDay(t, day, now) {
  const date = parseISO(day);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays <= 0) return t('today');
  if (ageInDays === 1) return t('yesterday');
  return formatCalendarDate(day, isSameYear(now, date) ? 'EEEE d MMM' : 'd MMM yyyy');
}

/** @param {{day: string, now: number}} props `day` is a calendar date. */
export function DayHeading({ day, now }) {
  const { t } = useTranslation('activity');
  return (
    <Text role="heading" variant="label" color="secondaryText" style={styles.heading}>
      {formatDay(t, day, now)}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginBottom: 2 } });
