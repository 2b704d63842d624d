import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useKeyboardHeight } from './useKeyboardHeight';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 6000;
const SLIDE_DURATION_MS = 180;
// On a tablet, this keeps a toast at the left, clear of the docked activity panel.
const MAX_WIDTH = 420;
// A toast covers content and cannot scroll, so it scales less than other text.
const MAX_FONT_SCALE = 1.5;

/** @param {import('./useOverlay').ToastOptions} options */
export function showToast(options) {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    visibilityTime: options.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    props: options,
  });
}

function ToastAction({ label, onPress }) {
  const styles = useStyles();

  function handlePress() {
    Toast.hide();
    onPress();
  }

  return (
    <Touchable label={label} onPress={handlePress} style={styles.action}>
      <Text weight="extrabold" color="toastAction" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

function ToastMessage({ message, actionLabel, onAction, secondaryActionLabel, onSecondaryAction }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Text
        weight="semibold"
        color="onToast"
        numberOfLines={5}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>
        {onSecondaryAction && (
          <ToastAction label={secondaryActionLabel} onPress={onSecondaryAction} />
        )}
        {onAction && <ToastAction label={actionLabel} onPress={onAction} />}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const TOAST_TYPES = { message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} /> };

/** Draws toasts above the floating button and the keyboard. */
export const ToastHost = memo(function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const bottom = Math.max(keyboardHeight, insets.bottom) + sizes.fabClearance;
  return (
    <View style={[StyleSheet.absoluteFill, styles.host, { bottom }]}>
      {/* Without `type`, the library's own 340 dp toast is mounted until the first message. */}
      <Toast
        type="message"
        config={TOAST_TYPES}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  host: { pointerEvents: 'box-none', maxWidth: MAX_WIDTH, marginHorizontal: spacing.screen },
  toast: {
    width: '100%',
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: shadows.lifted,
  },
  message: {
    flexGrow: 1,
    flexBasis: 160,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
}));
