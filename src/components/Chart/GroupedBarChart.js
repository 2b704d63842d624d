import Svg, { Line, Rect } from 'react-native-svg';

import { radius, spacing, useTheme } from '../../theme';
import { ChartLabel } from './ChartLabel';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';

const INSETS = { top: 34, bottom: 22 };
const BAR = { maxWidth: 26, widthRatio: 0.31, gap: 4, minHeight: 2, radius: 5 };
const LABEL_OFFSET = 10;

function Plot({ groups, series, unit, width, height, touchX }) {
  const { colors } = useTheme();
  const groupWidth = width / groups.length;
  const barWidth = Math.min(groupWidth * BAR.widthRatio, BAR.maxWidth);
  const baseline = height - INSETS.bottom;
  const maxValue = Math.max(1, ...series.flatMap(({ values }) => values));
  const getGroupX = (index) => (index + 0.5) * groupWidth;
  const bars = series.flatMap((entry, order) =>
    entry.values.map((value, index) => ({
      key: `${entry.name}:${index}`,
      entry,
      value,
      x: getGroupX(index) + (order - (series.length - 1) / 2) * (barWidth + BAR.gap),
      y: baseline - Math.max(((baseline - INSETS.top) * value) / maxValue, BAR.minHeight),
    }))
  );
  const touchedIndex =
    touchX === null
      ? null
      : Math.min(Math.max(Math.floor(touchX / groupWidth), 0), groups.length - 1);

  return (
    <>
      <Svg width={width} height={height}>
        {touchedIndex !== null && (
          <Rect
            x={touchedIndex * groupWidth}
            y={spacing.md}
            width={groupWidth}
            height={height - spacing.md}
            rx={radius.badge}
            fill={colors.surface}
          />
        )}
        <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={colors.border} />
        {bars.map(({ key, entry, x, y }) => (
          <Rect
            key={key}
            x={x - barWidth / 2}
            y={y}
            width={barWidth}
            height={baseline - y}
            rx={BAR.radius}
            fill={entry.fill}
            stroke={entry.color}
          />
        ))}
      </Svg>
      <ChartLabel x={0} y={spacing.xs} align="start">
        {unit}
      </ChartLabel>
      {bars.map(({ key, entry, value, x, y }) => (
        <ChartLabel
          key={key}
          x={x}
          y={y - LABEL_OFFSET}
          color={entry.isPrimary ? 'text' : 'secondaryText'}>
          {value}
        </ChartLabel>
      ))}
      {groups.map(({ id, label }, index) => (
        <ChartLabel
          key={id}
          x={getGroupX(index)}
          y={height - LABEL_OFFSET}
          style={{ maxWidth: groupWidth - 2 }}>
          {label}
        </ChartLabel>
      ))}
      {touchedIndex !== null && (
        <ChartTooltip
          x={getGroupX(touchedIndex)}
          offset={barWidth + spacing.md}
          width={width}
          title={groups[touchedIndex].name}
          lines={series.map(({ values, formatValue }) => formatValue(values[touchedIndex]))}
        />
      )}
    </>
  );
}

/**
 * One labeled bar of each series for each group. A touch shows the group's name and values.
 * @param {object} props
 * @param {{id: string, name: string, label: string}[]} props.groups At least one.
 * @param {{name: string, values: number[], formatValue: (value: number) => string, color: string,
 *   fill: string, isPrimary?: boolean}[]} props.series
 * @param {string} props.unit
 * @param {string} props.summary
 * @param {number} props.height
 */
export function GroupedBarChart({ summary, ...props }) {
  return (
    <ChartSurface summary={summary} height={props.height}>
      {(layout) => <Plot {...props} {...layout} />}
    </ChartSurface>
  );
}
