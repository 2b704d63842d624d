import { buildBurndown, getRecordedDays, plotBurndown } from './burndown';
import { getDateInZone } from './dates';

const period = { startDate: '2027-03-08', endDate: '2027-03-12', committedPoints: 8 };
const recordDay = (date, remainingPoints) => ({ date, remainingPoints, totalPoints: 8 });
const getRemaining = (burndown) => burndown.map((day) => day.remainingPoints);

function buildExample(options) {
  const progress = { donePoints: 5, totalPoints: 8 };
  return buildBurndown({ period, history: [], progress, today: '2027-03-10', ...options });
}

describe('buildBurndown', () => {
  it("takes past days from the history and today's point from local progress", () => {
    const history = ['08', '09', '10'].map((day) => recordDay(`2027-03-${day}`, 8));

    expect(getRemaining(buildExample({ history }))).toEqual([8, 8, 3, null, null]);
  });

  it('carries the last known value over days that a stale history lacks', () => {
    const history = [recordDay('2027-03-08', 6), recordDay('2027-03-09', null)];

    expect(getRemaining(buildExample({ history, today: '2027-03-11' }))).toEqual([
      6,
      6,
      6,
      3,
      null,
    ]);
  });

  it('leaves past days unknown when no history was loaded', () => {
    expect(getRemaining(buildExample())).toEqual([null, null, 3, null, null]);
  });

  it('runs the ideal line from the committed points to zero, whatever was added since', () => {
    const burndown = buildExample({ progress: { donePoints: 0, totalPoints: 18 } });

    expect(burndown.map((day) => day.idealPoints)).toEqual([8, 6, 4, 2, 0]);
  });

  it('extends to today when the sprint is overdue', () => {
    expect(buildExample({ today: '2027-03-14' }).at(-1)).toEqual({
      date: '2027-03-14',
      remainingPoints: 3,
      totalPoints: 8,
      idealPoints: 0,
    });
  });

  it('shows progress on the first day of a sprint that was started early', () => {
    expect(getRemaining(buildExample({ today: '2027-03-05' }))).toEqual([
      3,
      null,
      null,
      null,
      null,
    ]);
  });

  describe('across a daylight saving change in Los Angeles', () => {
    const options = {
      period: { ...period, endDate: '2027-03-19' },
      today: getDateInZone('America/Los_Angeles', new Date('2027-03-19T17:30:00-07:00')),
    };

    it('has one entry for each calendar date', () => {
      const dates = buildExample(options).map((day) => day.date);

      expect(dates).toHaveLength(12);
      expect(new Set(dates).size).toBe(12);
    });

    it("counts work finished in the evening on the project's date, not the UTC date", () => {
      expect(getRecordedDays(buildExample(options))).toMatchObject([
        { date: '2027-03-19', remainingPoints: 3 },
      ]);
    });
  });
});

describe('plotBurndown', () => {
  const area = { width: 100, height: 40 };

  it('scales to the highest value and omits unknown days', () => {
    const history = [recordDay('2027-03-08', 16)];
    const progress = { donePoints: 8, totalPoints: 16 };

    const { remaining } = plotBurndown(buildExample({ history, progress }), area);

    expect(remaining).toEqual([
      { x: 0, y: 0 },
      { x: 25, y: 0 },
      { x: 50, y: 20 },
    ]);
  });

  it('draws a sprint without points on the baseline', () => {
    const burndown = buildExample({
      period: { ...period, committedPoints: 0 },
      progress: { donePoints: 0, totalPoints: 0 },
    });

    expect(plotBurndown(burndown, area).remaining).toEqual([{ x: 50, y: 40 }]);
  });
});
