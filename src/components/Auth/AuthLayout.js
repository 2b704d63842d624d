import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Text } from '../ui';
import { BrandBackdrop } from './BrandBackdrop';
import { BrandHeader } from './BrandHeader';

// Keeps the next field and the submit button visible above the keyboard.
const KEYBOARD_CLEARANCE = 3 * sizes.control + spacing.xxl;
const FLOATING_CARD_WIDTH = 460;

/**
 * The frame of the signed-out screens: the brand above a card that holds the form. The card rises
 * from the bottom edge of a phone, and floats in the center of a wider window.
 * @param {{title: string, message?: string | null, children: import('react').ReactNode}} props
 */
export function AuthLayout({ title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFloating = useWindowDimensions().width > sizes.contentWidth;
  const bottomInset = { paddingBottom: insets.bottom + spacing.md };

  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      {isFloating && <BrandBackdrop arcScale={2} />}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isFloating && [styles.centered, bottomInset]]}>
        <View
          style={[
            isFloating ? styles.floatingBrand : styles.brand,
            { paddingTop: insets.top + spacing.xxl },
          ]}>
          {!isFloating && <BrandBackdrop />}
          <BrandHeader />
        </View>
        <View style={[styles.card, isFloating ? styles.floatingCard : bottomInset]}>
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="secondaryText">{message}</Text> : null}
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  brand: {
    flexGrow: 1,
    justifyContent: 'center',
    // The card's rounded corners overlap the gradient.
    marginBottom: -radius.sheet,
    paddingBottom: radius.sheet + spacing.xxl,
    paddingHorizontal: spacing.xxl,
  },
  floatingBrand: { width: FLOATING_CARD_WIDTH, padding: spacing.xxl + spacing.sm },
  card: {
    gap: spacing.lg,
    paddingTop: spacing.xxl + spacing.xs,
    paddingHorizontal: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  floatingCard: {
    width: FLOATING_CARD_WIDTH,
    paddingHorizontal: spacing.xxl + spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
    boxShadow: shadows.lifted,
  },
  heading: { gap: spacing.xs },
}));
