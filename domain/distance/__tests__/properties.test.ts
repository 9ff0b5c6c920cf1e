import fc from 'fast-check';

import { expectWithin } from '@/test/expect-within';

import { computeSum, pairConsecutive } from '../../arrays';
import { measurePathM } from '../geometry';
import { measureWalk } from '../measure-walk';
import { computeSplits } from '../splits';
import { PROFILE, SyntheticWalk } from './synthetic-walk';

const RUNS = { numRuns: 20 };

const createRange = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);

const actionArbitrary = fc.record({
  transition: fc.constantFrom('none', 'none', 'pause', 'map-on', 'map-off'),
  leg: fc.record({
    durationSec: fc.noBias(fc.integer({ min: 1, max: 120 })),
    speedMps: fc.oneof(fc.constant(0), createRange(0.5, 4)),
    strideM: fc.option(createRange(0.5, 1.5)),
    turnDegreesPerSec: fc.constantFrom(0, 2, 20),
    noiseM: fc.constantFrom(0, 1, 15),
    accuracyM: fc.constantFrom(4, 12, 50),
    hasSignal: fc.constantFrom(true, true, false),
    hasLiveSteps: fc.boolean(),
  }),
});
const actionsArbitrary = fc.array(actionArbitrary, { minLength: 2, maxLength: 6 });
type Actions = typeof actionsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function simulateWalk(actions: Actions) {
  const walk = new SyntheticWalk();
  for (const { transition, leg } of actions) {
    if (transition === 'pause') walk.pause();
    else if (transition !== 'none') walk.startInterval(transition === 'map-on');
    walk.travel(leg);
  }
  return walk;
}

function assertForRandomWalks(check: (walk: SyntheticWalk) => void) {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => check(simulateWalk(actions))),
    RUNS,
  );
}

test('a clean track measures within 1% of its haversine sum at any stride, with or without steps', () => {
  const gaitArbitrary = fc.record({
    speedMps: createRange(0.6, 5),
    strideM: fc.option(createRange(0.35, 1.8)),
    accuracyM: fc.constantFrom(3, 5, 10),
    hasLiveSteps: fc.boolean(),
  });
  const legArbitrary = fc.record({
    durationSec: fc.integer({ min: 25, max: 70 }),
    turnDegreesPerSec: fc.constantFrom(0, 0, 1, -4),
    cornerDegrees: fc.constantFrom(0, 90, -90, 180),
  });
  fc.assert(
    fc.property(
      gaitArbitrary,
      fc.array(legArbitrary, { minLength: 2, maxLength: 5 }),
      (gait, legs) => {
        const walk = new SyntheticWalk();
        for (const leg of legs) walk.travel({ ...gait, ...leg }).turn(leg.cornerDegrees);
        const expectedM = measurePathM(walk.record.fixes);

        expectWithin(walk.finish().distanceM, expectedM, 0.01);
        expectWithin(walk.takeReading().distanceM, expectedM, 0.01);
      },
    ),
    { numRuns: 40 },
  );
});

test('the live distance never decreases', () => {
  assertForRandomWalks(({ readings }) => {
    expect(pairConsecutive(readings).every(([a, b]) => b.distanceM >= a.distanceM)).toBe(true);
  });
});

test('a restored meter reads the distance of the stored walk', () => {
  assertForRandomWalks((walk) => {
    expect(walk.restore().takeReading().distanceM).toBeCloseTo(walk.finish().distanceM, 6);
  });
});

test('a restored meter accepts the same fixes as one that was never restored', () => {
  assertForRandomWalks((walk) => {
    // The record cannot tell to which interval a fix at the exact start time belongs.
    fc.pre(walk.record.fixes.at(-1)?.timestampMs !== walk.record.activeIntervals.at(-1)!.startMs);
    const originalMeter = walk.meter;
    const lastFix = walk.record.fixes.at(-1) ?? { latitude: 0, longitude: 0 };
    const fix = { ...lastFix, timestampMs: walk.nowMs + 1000, accuracyM: 5 };

    expect(walk.restore().meter.addFix(fix)).toEqual(originalMeter.addFix(fix));
  });
});

test('the duration is the sum of the active intervals', () => {
  assertForRandomWalks((walk) => {
    const activeMs = computeSum(walk.record.activeIntervals.map((i) => i.endMs - i.startMs));

    expect(walk.finish().durationSec).toBe(activeMs / 1000);
  });
});

test('duplicated and reversed fixes and steps do not change the measurement', () => {
  assertForRandomWalks((walk) => {
    const { fixes, activeIntervals, stepIntervals } = walk.record;
    const record = {
      fixes: [...fixes, ...fixes].reverse(),
      activeIntervals: [...activeIntervals].reverse(),
      stepIntervals: [...stepIntervals, ...stepIntervals].reverse(),
    };

    expect(measureWalk(record, PROFILE)).toEqual(walk.finish());
  });
});

test('the splits add up to the distance and the duration', () => {
  assertForRandomWalks((walk) => {
    const { series, distanceM, durationSec } = walk.finish();
    fc.pre(distanceM > 0);
    const splits = computeSplits(series, 100);

    expect(computeSum(splits.map((split) => split.distanceM))).toBeCloseTo(distanceM, 6);
    expect(computeSum(splits.map((split) => split.durationSec))).toBeCloseTo(durationSec, 6);
  });
});
