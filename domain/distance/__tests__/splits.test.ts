import { expectWithin } from '@/test/expect-within';

import { computeSplits, measureTimeSplit } from '../splits';
import { SyntheticWalk } from './synthetic-walk';

const ORIGIN = { activeSec: 0, distanceM: 0 };
const SERIES = [ORIGIN, { activeSec: 900, distanceM: 1500 }, { activeSec: 1700, distanceM: 2500 }];

test('interpolates the time of each kilometre and ends with the partial one', () => {
  expect(computeSplits(SERIES, 1000)).toEqual([
    { distanceM: 1000, durationSec: 600, paceSecPerKm: 600 },
    { distanceM: 1000, durationSec: 700, paceSecPerKm: 700 },
    { distanceM: 500, durationSec: 400, paceSecPerKm: 800 },
  ]);
});

test('splits by mile', () => {
  const distancesM = computeSplits(SERIES, 1609.344).map((split) => split.distanceM);

  expect(distancesM).toEqual([1609.344, expect.closeTo(890.656)]);
});

test('adds a remainder of under 10 m to the last full split', () => {
  const splits = computeSplits([ORIGIN, { activeSec: 700, distanceM: 1004 }], 1000);

  expect(splits.map((split) => split.distanceM)).toEqual([1004]);
});

test('gives no splits for a walk without distance', () => {
  expect(computeSplits([ORIGIN, { activeSec: 60, distanceM: 0 }], 1000)).toEqual([]);
});

test('limits a time split to the end of the walk', () => {
  expect(measureTimeSplit(SERIES, 900, 9000)).toMatchObject({ distanceM: 1000, durationSec: 800 });
});

test('gives no pace for a time split after the end of the walk', () => {
  expect(measureTimeSplit(SERIES, 2000, 2300).paceSecPerKm).toBeNull();
});

test.each([true, false])(
  'resolves a pace change within a window when hasSignal is %p',
  (hasSignal) => {
    const gait = { strideM: 0.7055, hasSignal };
    const walk = new SyntheticWalk().travel({ ...gait, durationSec: 30, speedMps: 1 });
    const { series } = walk.travel({ ...gait, durationSec: 30, speedMps: 2 }).finish();

    expectWithin(measureTimeSplit(series, 30, 60).paceSecPerKm, 500, 0.01);
  },
);
