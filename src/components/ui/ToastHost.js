import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 6000;

/** @param {{message: string, actionLabel?: string, onAction?: () => void}} options */
export function showToast({ message, actionLabel, onAction }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    visibilityTime: onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    props: { message, actionLabel, onAction },
  });
}

function ToastMessage({ message, actionLabel, onAction }) {
  const styles = useStyles();

  function handleAction() {
    Toast.hide();
    onAction();
  }

  return (
    <View style={styles.toast}>
      <Text weight="semibold" color="onToast" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Touchable label={actionLabel} onPress={handleAction} style={styles.action}>
          <Text weight="extrabold" color="toastAction">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const TOAST_TYPES = { message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} /> };

/** Draws toasts above the floating button and the keyboard. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const bottom = Math.max(keyboardHeight, insets.bottom) + sizes.fabClearance;
  return (
    <View style={[StyleSheet.absoluteFill, styles.host, { bottom }]}>
      <Toast config={TOAST_TYPES} position="bottom" bottomOffset={0} avoidKeyboard={false} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  host: { pointerEvents: 'box-none', marginHorizontal: spacing.screen },
  toast: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: shadows.lifted,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
