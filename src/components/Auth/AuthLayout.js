import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Text } from '../ui';
import { BrandHeader } from './BrandHeader';

// Keeps the next field and the submit button visible above the keyboard.
const KEYBOARD_CLEARANCE = 3 * sizes.control + spacing.xxl;

/**
 * The frame of the signed-out screens: the brand above a card that holds the form.
 * @param {{title: string, message?: string | null, children: import('react').ReactNode}} props
 */
export function AuthLayout({ title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        <BrandHeader />
        <View style={[styles.card, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.form}>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text color="secondaryText">{message}</Text> : null}
            </View>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  scrollContent: { flexGrow: 1 },
  card: {
    paddingTop: spacing.xxl + spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  form: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
  heading: { gap: spacing.xs },
}));
