import { calculateWeightChangeKg, getWeightDateRange, isRangeCovered } from '../weight-ranges';

const TODAY = '2027-01-10';

test.each([
  ['month', '2020-05-05', '2026-12-10'],
  ['quarter', '2020-05-05', '2026-10-10'],
  ['year', '2020-05-05', '2026-01-10'],
  ['all', '2020-05-05', '2020-05-05'],
  ['all', TODAY, '2026-12-10'],
])('the range "%s" with a first entry on %s starts on %s', (range, firstEntryDate, firstDate) => {
  expect(getWeightDateRange(range, TODAY, firstEntryDate)).toEqual({ firstDate, lastDate: TODAY });
});

test('a change is the difference of the displayed weights', () => {
  expect(calculateWeightChangeKg(70.04, 70.06, 'metric')).toBeCloseTo(0.1, 9);
});

test('a week of weights does not cover three months', () => {
  const range = getWeightDateRange('quarter', TODAY, null);

  expect(isRangeCovered(range, { date: '2027-01-03', kg: 70 })).toBe(false);
});
