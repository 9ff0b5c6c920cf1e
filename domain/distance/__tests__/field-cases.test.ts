import { expectWithin } from '@/test/expect-within';

import { createFix, START_MS, SyntheticWalk } from './synthetic-walk';

test.each([
  ['zero steps', true],
  ['unknown steps', false],
])('field case 9: sixty 3 m jumps at 10 m accuracy with %s measure 0 m', (_, hasLiveSteps) => {
  const walk = new SyntheticWalk();
  for (let index = 0; index < 60; index += 1) {
    walk.travel({ durationSec: 1, speedMps: 0, hasSignal: false, hasLiveSteps });
    walk.deliverFix(3 * (index % 2), { accuracyM: 10 });
  }

  expect(walk.record.fixes).toHaveLength(60);
  expect(walk.takeReading().distanceM).toBe(0);
  expect(walk.finish().distanceM).toBe(0);
});

test('field case 10: a cached first fix 800 m away with an old timestamp is rejected', () => {
  const walk = new SyntheticWalk();
  const cachedFix = { ...createFix(0, 0, 800), timestampMs: START_MS - 600_000 };

  expect(walk.meter.addFix(cachedFix)).toBeNull();
  expectWithin(walk.travel({ durationSec: 800 }).finish().distanceM, 1000, 0.02);
});

test('field case 10: a cached first fix 800 m away with a current timestamp adds nothing', () => {
  const walk = new SyntheticWalk().deliverFix(800).travel({ durationSec: 800 });

  expectWithin(walk.takeReading().distanceM, 1000, 0.02);
  expectWithin(walk.finish().distanceM, 1000, 0.02);
});

test('field case 11: 300 m of paused travel between two 500 m legs gives 1,000 m in two sections', () => {
  const walk = new SyntheticWalk().travel({ durationSec: 400 });
  walk.pause().travel({ durationSec: 240 });
  walk.startInterval(true).travel({ durationSec: 400 });

  expect(walk.takeReading().distanceM).toBeCloseTo(1000, 0);
  expect(walk.finish().distanceM).toBeCloseTo(1000, 0);
  expect(walk.listSectionIndexes()).toEqual([0, 1]);
});

test('field case 15: the 60 s pace is 720 s/km while samples range from 600 to 900', () => {
  const walk = new SyntheticWalk();
  for (let index = 0; index < 12; index += 1) {
    walk.travel({ durationSec: 5, speedMps: 1000 / (index % 2 === 0 ? 600 : 900) });
  }

  expect(walk.takeReading().paceSecPerKm).toBeCloseTo(720, 0);
});

test.each([0, 1])('field case 16: 2 km without steps measures 2 km at %d m of noise', (noiseM) => {
  const walk = new SyntheticWalk().travel({ durationSec: 1600, strideM: null, noiseM });

  expectWithin(walk.takeReading().distanceM, 2000, 0.02);
  expectWithin(walk.finish().distanceM, 2000, 0.02);
});

test.each([0, 2])(
  'field case 22: a winding 1,000 m walk on a locked phone has 1,400 steps at %d m of noise',
  (noiseM) => {
    const walk = new SyntheticWalk();
    for (let index = 0; index < 80; index += 1) {
      walk.travel({ durationSec: 10, noiseM, accuracyM: 10, hasLiveSteps: false });
      walk.turn(index % 2 === 0 ? 120 : -120);
    }
    const measurement = walk.fillStepHistory(1400).finish();

    expectWithin(measurement.distanceM, 1000, 0.05);
    expect(measurement.steps).toBe(1400);
  },
);
