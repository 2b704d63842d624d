import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { useIsTablet } from './useIsTablet';

// Leaves the field's error and the button under it visible above the keyboard.
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.xxl;

/** A scrolling screen that keeps the focused field visible. Takes the props of ScreenHeader. */
export function FormScreen({ children, ...headerProps }) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}>
        <View style={[styles.form, isTablet && styles.card]}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  form: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center', gap: spacing.lg },
  card: {
    marginTop: spacing.xxl,
    padding: spacing.xxl + spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
