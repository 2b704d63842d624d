import vectors from '../../test/vectors/forecast.json';
import { calculateForecast, compareForecast } from './forecast';

it.each(vectors)('$name', ({ expected, ...options }) => {
  expect(calculateForecast(options)).toEqual(expected);
});

it.each([
  ['2027-03-19', '2027-03-19', 'onTrack'],
  ['2027-03-19', '2027-03-12', 'atRisk'],
  [null, '2027-04-30', 'atRisk'],
  ['2027-03-19', '2027-03-11', 'late'],
])('rates a latest date of %s against the due date %s as %s', (latestDate, dueDate, expected) => {
  expect(compareForecast({ likelyDate: '2027-03-12', latestDate }, dueDate)).toBe(expected);
});
