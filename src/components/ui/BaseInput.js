import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../theme';

/**
 * The base of every text input: the theme's keyboard, cursor and placeholder, with no frame.
 * @param {object} props Also takes the props and the ref of TextInput.
 * @param {string} props.label The accessibility label.
 * @param {boolean} [props.isInSheet] Lifts the enclosing bottom sheet above the keyboard.
 */
export function BaseInput({ label, isInSheet, style, ...props }) {
  const { colors, isDark } = useTheme();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  // iOS derives a translucent highlight from `selectionColor`. Android draws the color as it is.
  const selectionProps =
    Platform.OS === 'android'
      ? {
          selectionColor: colors.selection,
          cursorColor: colors.primary,
          selectionHandleColor: colors.primary,
        }
      : { selectionColor: colors.primary };

  return (
    <Input
      aria-label={label}
      maxFontSizeMultiplier={2}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, { color: colors.text }, style]}
      {...selectionProps}
      {...props}
    />
  );
}

// Each caller draws its own focus indicator.
const styles = StyleSheet.create({ input: { outlineStyle: 'solid', outlineWidth: 0 } });
