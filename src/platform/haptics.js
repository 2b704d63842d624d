import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

// A device without a haptic engine can reject; the gesture must continue regardless.
const ignoreError = () => {};

export const haptics = {
  lift: () => impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError),
  drop: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
  select: () => selectionAsync().catch(ignoreError),
};
