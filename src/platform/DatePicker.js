import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui';
import { createStyles, radius, sizes, spacing, useTheme } from '../theme';

/**
 * A field that opens the system's calendar: a dialog on Android, and inline on iOS.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value `YYYY-MM-DD`.
 * @param {(value: string) => void} props.onChange
 * @param {string} [props.minimumDate] `YYYY-MM-DD`.
 */
export function DatePicker({ label, value, onChange, minimumDate }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  // Both conversions use the device's zone, so the calendar date never shifts.
  const pickerProps = {
    mode: 'date',
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    onValueChange: (event, date) => onChange(format(date, 'yyyy-MM-dd')),
  };
  const displayedDate = format(pickerProps.value, 'EEE d MMM yyyy');

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="secondaryText">
        {label}
      </Text>
      <Touchable
        label={label}
        aria-valuetext={displayedDate}
        onPress={handlePress}
        style={[styles.frame, isExpanded && styles.expanded]}>
        <Text variant="input" style={styles.date}>
          {displayedDate}
        </Text>
        <Icon name="calendar" color="accent" />
      </Touchable>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display="inline"
          accentColor={colors.accent}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.calendar}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  expanded: { borderColor: colors.accent },
  date: { flex: 1 },
  calendar: { alignSelf: 'center' },
}));
