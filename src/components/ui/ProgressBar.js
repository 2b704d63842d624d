import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';

/**
 * @param {object} props
 * @param {number} props.ratio From 0 to 1.
 * @param {string} props.label The accessibility label.
 * @param {string} [props.barColor] A color value from the theme.
 * @param {string} [props.trackColor] A color value from the theme.
 */
export function ProgressBar({ ratio, label, barColor, trackColor }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      style={[styles.track, { backgroundColor: trackColor ?? colors.fill }]}>
      <View
        style={[
          styles.bar,
          { width: `${ratio * 100}%`, backgroundColor: barColor ?? colors.chart.done },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.round, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.round },
});
