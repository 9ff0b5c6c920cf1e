import { expectWithin } from '@/test/expect-within';

import { measureWalk } from '../measure-walk';
import { estimateStrideM } from '../stride';
import { HEIGHT_STRIDE_M, PROFILE, SyntheticWalk } from './synthetic-walk';

describe('stride', () => {
  test('is 41.5% of height before any is learned', () => {
    expect(estimateStrideM(170)).toBeCloseTo(HEIGHT_STRIDE_M, 6);
  });

  test('is learned from straight walking', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 300, strideM: 0.85, noiseM: 1 });

    expectWithin(walk.finish().learnedStrideM, 0.85, 0.02);
  });

  test('is not learned from circles', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 300, turnDegreesPerSec: 6 });

    expect(walk.finish().learnedStrideM).toBeNull();
  });

  test('is not learned in a vehicle whose vibration counts as steps', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 300, speedMps: 10, strideM: 10 });

    expect(walk.finish().learnedStrideM).toBeNull();
  });

  test('of an earlier walk replaces the height estimate', () => {
    const walk = new SyntheticWalk({ ...PROFILE, previousStrideM: 0.75 });

    expect(walk.travel({ durationSec: 80, hasSignal: false }).finish().distanceM).toBeCloseTo(100);
  });

  test('of the whole walk applies to a gap before it was learned', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 200, strideM: 0.9, hasSignal: false });

    expect(walk.travel({ durationSec: 200, strideM: 0.9 }).finish().distanceM).toBeCloseTo(500, 0);
  });
});

describe('gaps', () => {
  test('a map-off period uses the step estimate and starts a new section', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 80 });
    walk.startInterval(false).travel({ durationSec: 60 });
    walk.startInterval(true).travel({ durationSec: 80 });

    expectWithin(walk.finish().distanceM, 200 + 100 * HEIGHT_STRIDE_M, 0.001);
    expect(walk.listSectionIndexes()).toEqual([0, 1]);
  });

  test('signal loss without steps adds no straight-line distance', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 80 });
    walk.travel({ durationSec: 60, hasSignal: false, strideM: null }).travel({ durationSec: 80 });

    expect(walk.finish().distanceM).toBeCloseTo(200);
  });

  test('paused time counts neither steps nor duration', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 60 });
    walk.pause().travel({ durationSec: 60 }).startInterval(true).travel({ durationSec: 60 });

    expect(walk.finish()).toMatchObject({ steps: 200, durationSec: 120 });
  });
});

describe('noisy GPS', () => {
  test('jitter adds at most a quarter to the step estimate', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 120, noiseM: 4, accuracyM: 3 });

    expect(walk.finish().distanceM).toBeCloseTo(1.25 * 200 * HEIGHT_STRIDE_M);
  });

  test('loops smaller than the accuracy are measured by their steps', () => {
    const leg = { durationSec: 120, turnDegreesPerSec: 20, noiseM: 1, accuracyM: 15 };

    expect(new SyntheticWalk().travel(leg).finish().distanceM).toBeCloseTo(200 * HEIGHT_STRIDE_M);
  });

  test('with unknown steps, the corners of a smooth track are not cut', () => {
    const walk = new SyntheticWalk();
    for (let second = 0; second < 240; second += 1) {
      const speedMps = second % 2 === 0 ? 1.1 : 1.4;
      walk.travel({ durationSec: 1, speedMps, accuracyM: 10, hasLiveSteps: false });
      if (second % 12 === 11) walk.turn(120);
    }

    expectWithin(walk.finish().distanceM, 300, 0.01);
  });

  test('with unknown steps, the jitter of a winding track is still filtered', () => {
    const leg = { durationSec: 240, turnDegreesPerSec: 4, noiseM: 2, accuracyM: 10 };
    const walk = new SyntheticWalk().travel({ ...leg, hasLiveSteps: false });

    expectWithin(walk.finish().distanceM, 300, 0.1);
  });

  test('a standstill with zero steps adds nothing although jumps exceed the accuracy', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 300, speedMps: 0, noiseM: 4 });

    expect(walk.finish().distanceM).toBe(0);
  });

  test('a winding run is not limited by the walking stride', () => {
    const walk = new SyntheticWalk({ ...PROFILE, isRun: true });
    walk.travel({ durationSec: 200, speedMps: 4, strideM: 1.4, turnDegreesPerSec: 3, noiseM: 0.5 });

    expectWithin(walk.finish().distanceM, 800, 0.02);
  });

  test.each([0, 2])('a bus ride adds no distance at %d m of noise', (noiseM) => {
    const walk = new SyntheticWalk().travel({ durationSec: 240 });
    for (let stopIndex = 0; stopIndex < 5; stopIndex += 1) {
      walk.travel({ durationSec: 40, speedMps: 8, strideM: 30, noiseM });
      walk.travel({ durationSec: 20, speedMps: 0, noiseM });
    }
    walk.travel({ durationSec: 240 });

    expectWithin(walk.finish().distanceM, 600, 0.08);
  });

  test('a sprinter keeps the distance of a speed at which a vehicle would not', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 120, speedMps: 7, strideM: 2 });

    expectWithin(walk.finish().distanceM, 840, 0.01);
  });

  test('a treadmill is measured by its steps', () => {
    const walk = new SyntheticWalk();
    walk.travel({ durationSec: 600, speedMps: 0, noiseM: 2, accuracyM: 15, hasLiveSteps: false });

    expect(walk.fillStepHistory(1000).finish().distanceM).toBeCloseTo(1000 * HEIGHT_STRIDE_M);
  });

  test('a wheelchair keeps its distance when bumps count as a few steps', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 400, strideM: 10, noiseM: 1 });

    expectWithin(walk.finish().distanceM, 500, 0.03);
  });

  test('a wheelchair keeps its distance through a U-turn', () => {
    const leg = { durationSec: 30, strideM: null, noiseM: 0.5 };

    expectWithin(
      new SyntheticWalk().travel(leg).turn(180).travel(leg).finish().distanceM,
      75,
      0.05,
    );
  });
});

test('an empty record measures zero', () => {
  const measurement = measureWalk({ fixes: [], activeIntervals: [], stepIntervals: [] }, PROFILE);

  expect(measurement).toMatchObject({ distanceM: 0, durationSec: 0, steps: 0 });
});
