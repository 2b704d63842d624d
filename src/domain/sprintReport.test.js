import { buildItem } from '../../test/builders';
import { buildSprintReport } from './sprintReport';

it('accounts for every change of scope', () => {
  const committed = [5, 3, 8, null, 2].map((points, index) =>
    buildItem({ title: 'ABCDE'[index], points })
  );
  const [five, three, eight, unestimated] = committed;

  const report = buildSprintReport(committed, [
    buildItem({ title: 'F', points: 3, status: 'done' }),
    buildItem({ type: 'issue' }),
    { ...five, status: 'done' },
    { ...three, status: 'done' },
    { ...eight, points: 13 },
    { ...unestimated, points: 5, status: 'done' },
  ]);

  const figures = Object.entries(report).map(
    ([name, { points, stories }]) =>
      `${name} ${points} ${stories.map(({ title }) => title).join('')}`
  );
  expect(figures).toEqual([
    'committed 18 ABCDE',
    'added 3 F',
    'removed 2 E',
    'reestimated 10 CD',
    'done 16 ABDF',
    'carriedOver 13 C',
  ]);
});
