import { listSplitRows } from '../split-rows';

/** Paces of 800, 500 and, over the last 200 m, 400 s/km. */
const SERIES = [
  { activeSec: 0, distanceM: 0 },
  { activeSec: 800, distanceM: 1000 },
  { activeSec: 1300, distanceM: 2000 },
  { activeSec: 1380, distanceM: 2200 },
];

test('the remainder is never the fastest split', () => {
  expect(listSplitRows(SERIES, 1000).map((row) => row.isFastest)).toEqual([false, true, false]);
});

test('speeds are relative to the highest one', () => {
  expect(listSplitRows(SERIES, 1000).map((row) => row.relativeSpeed)).toEqual([0.5, 0.8, 1]);
});
