import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// A device without a haptic engine can reject; the gesture must continue regardless.
const ignoreError = () => {};

// On Android, `impactAsync` runs the vibrator even when the user has turned touch feedback off.
// These three types exist on every API level.
const playAndroidHaptic = (type) => performAndroidHapticsAsync(type).catch(ignoreError);

export const haptics = Platform.select({
  android: {
    lift: () => playAndroidHaptic(AndroidHaptics.Long_Press),
    drop: () => playAndroidHaptic(AndroidHaptics.Context_Click),
    select: () => playAndroidHaptic(AndroidHaptics.Clock_Tick),
  },
  default: {
    lift: () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError),
    drop: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
    select: () => selectionAsync().catch(ignoreError),
  },
});
