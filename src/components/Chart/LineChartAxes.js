import { useTranslation } from 'react-i18next';

import { formatCalendarDate } from '../../domain/dates';
import { spacing } from '../../theme';
import { ChartLabel } from './ChartLabel';

const MAX_DAYS_WITHOUT_YEAR = 300;
const CHARACTER_WIDTH = 7;
const DATE_OFFSET = 16;

/** The labels of both axes: the unit and ticks, and the first day, today and the last day. */
export function LineChartAxes({ dates, today, unit, ticks, getX, getY }) {
  const { t } = useTranslation('analytics');
  const pattern = dates.length > MAX_DAYS_WITHOUT_YEAR ? 'd MMM yyyy' : 'd MMM';
  const formatDate = (index) =>
    dates[index] === today ? t('today') : formatCalendarDate(dates[index], pattern);
  const lastIndex = dates.length - 1;
  const middleIndex = dates.includes(today) ? dates.indexOf(today) : Math.round(lastIndex / 2);
  const hasRoomBeside = (index) =>
    Math.abs(getX(middleIndex) - getX(index)) >
    (formatDate(index).length + formatDate(middleIndex).length / 2) * CHARACTER_WIDTH;
  const dateLabels = [
    { index: 0, align: 'start' },
    hasRoomBeside(0) && hasRoomBeside(lastIndex) && { index: middleIndex, align: 'center' },
    lastIndex > 0 && { index: lastIndex, align: 'end' },
  ].filter(Boolean);

  return (
    <>
      <ChartLabel x={0} y={spacing.xs} align="start">
        {unit}
      </ChartLabel>
      {ticks.map((tick) => (
        <ChartLabel key={tick} x={getX(0) - spacing.sm} y={getY(tick)} align="end">
          {tick}
        </ChartLabel>
      ))}
      {dateLabels.map(({ index, align }) => (
        <ChartLabel key={index} x={getX(index)} y={getY(0) + DATE_OFFSET} align={align}>
          {formatDate(index)}
        </ChartLabel>
      ))}
    </>
  );
}
