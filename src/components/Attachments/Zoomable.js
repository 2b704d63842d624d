import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag pans them. */
export function Zoomable({ children }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the content's edges outside the frame. */
  function setView({ scale, x, y }) {
    'worklet';
    const maxX = (frame.get().width * (scale - 1)) / 2;
    const maxY = (frame.get().height * (scale - 1)) / 2;
    view.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  /** Keeps the content under the frame's point (`focusX`, `focusY`) in position. */
  function zoomTo(requestedScale, focusX, focusY) {
    'worklet';
    const current = view.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const offsetX = focusX - frame.get().width / 2;
    const offsetY = focusY - frame.get().height / 2;
    setView({
      scale,
      x: offsetX + (current.x - offsetX) * ratio,
      y: offsetY + (current.y - offsetY) * ratio,
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(view.get().scale * scaleChange, focalX, focalY)
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        setView({ scale, x: x + changeX, y: y + changeY });
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => zoomTo(view.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y))
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
