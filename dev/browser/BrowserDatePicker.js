import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../src/components/ui';
import { radius, sizes, spacing, typography, useTheme } from '../../src/theme';

/** The browser's date input, with the props of the phone's `DatePicker`. */
export function BrowserDatePicker({ label, value, onChange, minimumDate }) {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={{ gap: spacing.sm }}>
      <Text aria-hidden variant="label" color="secondaryText">
        {label}
      </Text>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={minimumDate}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          ...typography.input,
          fontSize: typography.input.fontSize * fontScale,
          boxSizing: 'border-box',
          width: '100%',
          height: sizes.control,
          paddingInline: spacing.lg - 1,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radius.control,
          backgroundColor: colors.card,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
