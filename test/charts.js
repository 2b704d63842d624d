import { fireEvent, screen } from '@testing-library/react-native';
import { buildSprint } from './builders';

const CHART_WIDTH = 320;

/** Waits for the chart whose summary matches `name`, and gives it a width so that it draws. */
export async function findChart(name) {
  const chart = await screen.findByRole('img', { name });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  return chart;
}

/** Touches `chart` at `ratio` of its width. */
export function touchChart(chart, ratio) {
  return fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: ratio * CHART_WIDTH } });
}

/** Builds closed sprints of ten weekdays, oldest first, that each committed 30 points. */
export function buildClosedSprints(donePointValues) {
  return donePointValues.map((donePoints, index) =>
    buildSprint({
      name: `Sprint ${index + 1}`,
      state: 'closed',
      startDate: '2020-03-02',
      endDate: '2020-03-13',
      closedAt: `2020-03-${13 + index}T12:00:00Z`,
      committedPoints: 30,
      totalPoints: 30,
      donePoints,
    })
  );
}
