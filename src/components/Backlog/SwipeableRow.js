import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const PROJECTION_SECONDS = 0.1;
const SLIDE = { duration: 160 };

/**
 * Slides `children` left to reveal actions. Unlike gesture-handler's Swipeable, it mounts the
 * actions only during a swipe, which keeps a long list cheap to scroll.
 * @param {object} props
 * @param {boolean} props.isEnabled
 * @param {boolean} props.isOpen
 * @param {(isOpen: boolean) => void} props.onSwipeEnd
 * @param {React.ReactNode} props.actions
 * @param {number} props.actionsWidth
 * @param {string} props.gestureTestId
 * @param {React.ReactNode} props.children
 */
export function SwipeableRow({
  isEnabled,
  isOpen,
  onSwipeEnd,
  actions,
  actionsWidth,
  gestureTestId,
  children,
}) {
  const translateX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const restingX = isOpen ? -actionsWidth : 0;

  useEffect(() => {
    if (!isSwiping && translateX.get() !== restingX) translateX.set(withTiming(restingX, SLIDE));
  }, [isSwiping, restingX, translateX]);

  function handleRelease(shouldOpen) {
    setIsSwiping(false);
    onSwipeEnd(shouldOpen);
  }

  const pan = Gesture.Pan()
    .withTestId(gestureTestId)
    .enabled(isEnabled || isSwiping)
    .activeOffsetX(isOpen ? ACTIVATION_DISTANCE : -ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate((event) => translateX.set(clamp(restingX + event.translationX, -actionsWidth, 0)))
    .onEnd((event) => {
      const projectedX = restingX + event.translationX + event.velocityX * PROJECTION_SECONDS;
      scheduleOnRN(handleRelease, projectedX < -actionsWidth / 2);
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.fill}>
        {(isOpen || isSwiping) && (
          <View style={[styles.actions, { width: actionsWidth }]}>{actions}</View>
        )}
        <Animated.View style={[styles.fill, slideStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
