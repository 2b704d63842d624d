import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import {
  createDayScale,
  formatPolyline,
  getAxisTicks,
  spreadPositions,
} from '../../domain/chartGeometry';
import { formatCalendarDate } from '../../domain/dates';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { ChartLabel } from './ChartLabel';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { LineChartAxes } from './LineChartAxes';

const INSETS = { top: 24, right: 6, bottom: 24 };
const DIGIT_WIDTH = 8;
const END_LABEL = { offset: 10, gap: 21, characterWidth: 6.6 };
const MARKER_RADIUS = 3;
const PRIMARY_MARKER_RADIUS = 5;

/**
 * @typedef {object} Series
 * @property {string} name
 * @property {(number|null)[]} values One for each date.
 * @property {(value: number) => string} formatValue
 * @property {string} color
 * @property {number} strokeWidth
 * @property {string} [dash] Makes it a reference line, which has no marker or label at its end.
 * @property {boolean} [isPrimary] Adds the filled area, and emphasizes the marker and label.
 */

function Marker({ x, y, series }) {
  const { colors } = useTheme();
  const { color, isPrimary } = series;
  return isPrimary ? (
    <Circle
      cx={x}
      cy={y}
      r={PRIMARY_MARKER_RADIUS}
      fill={colors.card}
      stroke={color}
      strokeWidth={2.5}
    />
  ) : (
    <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={color} />
  );
}

function SeriesLine({ series, getX, getY }) {
  const { values, color, strokeWidth, dash, isPrimary } = series;
  const points = values.flatMap((value, index) =>
    value === null ? [] : { x: getX(index), y: getY(value) }
  );
  if (points.length < 2) return null;
  const baseline = [points.at(-1), points[0]].map(({ x }) => ({ x, y: getY(0) }));
  return (
    <G>
      {isPrimary && (
        <Polygon
          points={formatPolyline([...points, ...baseline])}
          fill={color}
          fillOpacity={0.13}
        />
      )}
      <Polyline
        points={formatPolyline(points)}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeDasharray={dash}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function EndLabels({ series, index, getX, getY }) {
  const styles = useStyles();
  const positions = spreadPositions(
    series.map(({ values }) => getY(values[index])),
    { gap: END_LABEL.gap, max: getY(0) - spacing.xs }
  );
  return series.map(({ name, values, formatValue, isPrimary }, order) => (
    <ChartLabel
      key={name}
      x={getX(index) + END_LABEL.offset}
      y={positions[order]}
      align="start"
      color={isPrimary ? 'onToast' : 'text'}
      weight={isPrimary ? 'extrabold' : 'semibold'}
      style={isPrimary ? styles.primaryLabel : styles.label}>
      {formatValue(values[index])}
    </ChartLabel>
  ));
}

function Plot({ dates, series, today, unit, width, height, touchX }) {
  const { colors } = useTheme();
  const solidSeries = series.filter(({ dash }) => !dash);
  const latestIndex = solidSeries[0].values.findLastIndex((value) => value !== null);
  const ticks = getAxisTicks(Math.max(...series.flatMap(({ values }) => values)));
  const labelLengths = solidSeries.map(
    ({ values, formatValue }) => formatValue(values[latestIndex]).length
  );
  const { getX, getIndex } = createDayScale({
    dayCount: dates.length,
    latestIndex,
    left: String(ticks.at(-1)).length * DIGIT_WIDTH + spacing.md,
    right: width - INSETS.right,
    maxLatestX: width - END_LABEL.offset - Math.max(...labelLengths) * END_LABEL.characterWidth,
  });
  const plotHeight = height - INSETS.top - INSETS.bottom;
  const getY = (value) => INSETS.top + plotHeight * (1 - value / ticks.at(-1));
  const scales = { getX, getY };

  const isTouched = touchX !== null;
  const index = isTouched ? getIndex(touchX) : latestIndex;
  const x = getX(index);
  const markedSeries = (isTouched ? series : solidSeries).filter(
    ({ values }) => values[index] !== null
  );
  const gridEndX = dates.length > 1 ? getX(dates.length - 1) : width;

  return (
    <>
      <Svg width={width} height={height}>
        {ticks.map((tick) => (
          <Line
            key={tick}
            x1={getX(0)}
            x2={gridEndX}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.border}
          />
        ))}
        {isTouched && (
          <Line x1={x} x2={x} y1={INSETS.top} y2={getY(0)} stroke={colors.inputBorder} />
        )}
        {series.map((entry) => (
          <SeriesLine key={entry.name} series={entry} {...scales} />
        ))}
        {markedSeries.map((entry) => (
          <Marker key={entry.name} series={entry} x={x} y={getY(entry.values[index])} />
        ))}
      </Svg>
      <LineChartAxes dates={dates} today={today} unit={unit} ticks={ticks} {...scales} />
      {isTouched ? (
        <ChartTooltip
          x={x}
          width={width}
          title={formatCalendarDate(dates[index], 'EEE d MMM')}
          lines={markedSeries
            .map(({ values, formatValue }) => formatValue(values[index]))
            .reverse()}
        />
      ) : (
        <EndLabels series={markedSeries} index={index} {...scales} />
      )}
    </>
  );
}

/**
 * Values by day. The latest ones are labeled, and a touch shows those of any day.
 * @param {{dates: string[], series: Series[], today: string, unit: string, summary: string,
 *   height: number}} props Later series are drawn on top. The solid ones need at least one value.
 */
export function LineChart({ summary, ...props }) {
  return (
    <ChartSurface summary={summary} height={props.height}>
      {(layout) => <Plot {...props} {...layout} />}
    </ChartSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { backgroundColor: colors.card, paddingHorizontal: 2 },
  primaryLabel: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.toast,
  },
}));
