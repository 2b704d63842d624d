import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useReducedMotion,
} from 'react-native-reanimated';

import { DragControllerContext } from './dragContexts';
import { advanceFrame } from './dragLifecycle';

const LIFT_SCALE = 0.05;
const LIFT_ROTATION_DEGREES = -2;

/**
 * The lifted card. It is drawn above the lists, where nothing clips it, and it runs the drag's
 * frame loop for as long as it is mounted.
 */
export function DragPreview({ width, children }) {
  const controller = useContext(DragControllerContext);
  const { previewX, previewY, elevation } = controller;
  const isMotionReduced = useReducedMotion();

  useFrameCallback(({ timeSincePreviousFrame }) => {
    advanceFrame(controller, timeSincePreviousFrame ?? 0);
  });

  const motionStyle = useAnimatedStyle(() => {
    const lift = isMotionReduced ? 0 : elevation.get();
    return {
      transform: [
        { translateX: previewX.get() },
        { translateY: previewY.get() },
        { scale: 1 + lift * LIFT_SCALE },
        { rotate: `${lift * LIFT_ROTATION_DEGREES}deg` },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[styles.preview, { width }, motionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
