import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line } from 'react-native-svg';

import { getDaysBetween } from '../../domain/dates';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useToday } from '../../hooks/useProjectData';
import { useTheme } from '../../theme';
import { ChartLabel } from '../Chart/ChartLabel';
import { ChartSurface } from '../Chart/ChartSurface';

const HEIGHT = 58;
const TRACK = { y: 29, inset: 8, width: 10 };
const DUE_MARK_HALF_HEIGHT = 11;
const LABEL = { offset: 21, halfWidth: 52 };

function Plot({ forecast, dueDate, width }) {
  const { t } = useTranslation('analytics');
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const today = useToday();
  const { earliestDate, likelyDate, latestDate } = forecast;
  const dates = [today, likelyDate, latestDate, dueDate].filter(Boolean).sort();
  // An open-ended range needs room after the last date.
  const dayCount = getDaysBetween(dates[0], dates.at(-1)) * (latestDate ? 1 : 1.25);
  const right = width - TRACK.inset;
  const getX = (date) =>
    TRACK.inset + ((right - TRACK.inset) * getDaysBetween(dates[0], date)) / dayCount;
  const alignLabel = (date) => {
    const x = getX(date);
    if (x < LABEL.halfWidth) return { x: Math.max(x - TRACK.inset, 0), align: 'start' };
    return x > width - LABEL.halfWidth ? { x: x + TRACK.inset, align: 'end' } : { x };
  };
  const track = { y1: TRACK.y, y2: TRACK.y, strokeWidth: TRACK.width, strokeLinecap: 'round' };

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Line {...track} x1={TRACK.inset} x2={right} stroke={colors.fill} />
        <Line
          {...track}
          x1={getX(earliestDate)}
          x2={latestDate ? getX(latestDate) : right}
          stroke={colors.primary}
        />
        <Circle cx={getX(today)} cy={TRACK.y} r={3} fill={colors.secondaryText} />
        {dueDate && (
          <Line
            x1={getX(dueDate)}
            x2={getX(dueDate)}
            y1={TRACK.y - DUE_MARK_HALF_HEIGHT}
            y2={TRACK.y + DUE_MARK_HALF_HEIGHT}
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
        <Circle
          cx={getX(likelyDate)}
          cy={TRACK.y}
          r={6.5}
          fill={colors.card}
          stroke={colors.chart.points}
          strokeWidth={3}
        />
      </Svg>
      <ChartLabel {...alignLabel(today)} y={TRACK.y + LABEL.offset}>
        {t('today')}
      </ChartLabel>
      {dueDate && (
        <ChartLabel {...alignLabel(dueDate)} y={TRACK.y - LABEL.offset} color="text">
          {t('forecast.due', { date: formatDate(dueDate) })}
        </ChartLabel>
      )}
    </>
  );
}

/**
 * The forecast's range and likely date on a line from today, with a mark on the due date.
 * @param {{forecast: object, dueDate: string|null, summary: string}} props
 */
export function ForecastTimeline({ summary, ...props }) {
  return (
    <ChartSurface summary={summary} height={HEIGHT}>
      {({ width }) => <Plot {...props} width={width} />}
    </ChartSurface>
  );
}
