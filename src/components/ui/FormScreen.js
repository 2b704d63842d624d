import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

// Leaves the field's error and the button under it visible above the keyboard.
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.xxl;

/** A scrolling screen that keeps the focused field visible. Takes the props of ScreenHeader. */
export function FormScreen({ children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
