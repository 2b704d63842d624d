import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { spacing } from '../../theme';
import { Text } from '../ui';

const SIZE = 12;

function Swatch({ color, fill, dash }) {
  return (
    <Svg width={SIZE} height={SIZE}>
      {fill ? (
        <Rect x={1} y={1} width={SIZE - 2} height={SIZE - 2} rx={2} fill={fill} stroke={color} />
      ) : (
        <Line
          x1={0}
          x2={SIZE}
          y1={SIZE / 2}
          y2={SIZE / 2}
          stroke={color}
          strokeWidth={2}
          strokeDasharray={dash}
        />
      )}
    </Svg>
  );
}

/**
 * An entry with a `fill` is drawn as a square, and any other as a line.
 * @param {{entries: {name: string, color: string, fill?: string, dash?: string}[]}} props
 */
export function ChartLegend({ entries }) {
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map((entry) => (
        <View key={entry.name} style={styles.entry}>
          <Swatch {...entry} />
          <Text variant="metadata" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {entry.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, flexShrink: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
