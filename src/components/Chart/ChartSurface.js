import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * The measured, touchable area of a chart. A screen reader gets `summary` instead of its content.
 * @param {object} props
 * @param {string} props.summary
 * @param {number} props.height
 * @param {(layout: {width: number, touchX: number|null}) => import('react').ReactNode} props.children
 *   `touchX` is the last touched position. It stays after the finger lifts, until a touch scrolls.
 */
export function ChartSurface({ summary, height, children }) {
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState(null);
  const handleTouch = ({ nativeEvent }) => setTouchX(nativeEvent.locationX);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderTerminate={() => setTouchX(null)}>
      {/* locationX is relative to the touched view, so no child may take the touch. */}
      <View style={styles.content}>{width > 0 && children({ width, touchX })}</View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'none' } });
