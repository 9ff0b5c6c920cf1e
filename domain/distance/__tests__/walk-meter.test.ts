import { expectWithin } from '@/test/expect-within';

import { SyntheticWalk } from './synthetic-walk';

describe('pace', () => {
  test('covers the last 60 s only', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 120, speedMps: 1 });

    expect(walk.travel({ durationSec: 60, speedMps: 2 }).takeReading().paceSecPerKm).toBeCloseTo(
      500,
    );
  });

  test('is unknown in the first seconds', () => {
    expect(new SyntheticWalk().travel({ durationSec: 5 }).takeReading().paceSecPerKm).toBeNull();
  });

  test('is unknown 10 s after the walker stops', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 90 });
    walk.travel({ durationSec: 10, speedMps: 0, noiseM: 1 });

    expect(walk.takeReading().paceSecPerKm).toBeNull();
  });

  test('is unknown while paused', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 90 }).pause();

    expect(walk.takeReading().paceSecPerKm).toBeNull();
  });

  test('is unknown with neither GPS nor steps', () => {
    const leg = { durationSec: 90, hasSignal: false, hasLiveSteps: false };

    expect(new SyntheticWalk().travel(leg).takeReading().paceSecPerKm).toBeNull();
  });

  test('excludes the paused time after a resume', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 60 });
    walk.pause().travel({ durationSec: 10, speedMps: 0 });
    walk.startInterval(true).travel({ durationSec: 20 });

    expect(walk.takeReading().paceSecPerKm).toBeCloseTo(800);
  });

  test('comes from GPS on a locked phone, where cadence is unknown', () => {
    const reading = new SyntheticWalk()
      .travel({ durationSec: 90, hasLiveSteps: false })
      .takeReading();

    expect(reading).toMatchObject({
      paceSecPerKm: expect.closeTo(800),
      cadenceSpm: null,
      isPaceGpsBacked: true,
    });
  });

  test('comes from steps and the learned stride with the map off', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 300 });
    walk.startInterval(false).travel({ durationSec: 60 });

    expect(walk.takeReading()).toMatchObject({
      paceSecPerKm: expect.closeTo(800),
      cadenceSpm: expect.closeTo(100),
      isPaceGpsBacked: false,
      strideSource: 'current-walk',
    });
  });

  test('ignores a burst of position drift', () => {
    const leg = { noiseM: 0.3, hasLiveSteps: false };
    const walk = new SyntheticWalk().travel({ ...leg, durationSec: 30 });
    walk.travel({ ...leg, durationSec: 4, speedMps: 5 }).travel({ ...leg, durationSec: 26 });

    expectWithin(walk.takeReading().paceSecPerKm, 800, 0.05);
  });
});

describe('restore', () => {
  test('continues the current section while recording', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 200 });
    walk.restore().travel({ durationSec: 200 });

    expect(walk.listSectionIndexes()).toEqual([0]);
    expect(walk.takeReading().distanceM).toBeCloseTo(500);
  });

  test('does not join a new interval to a fix at the end of the previous one', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 20 });
    walk.pause().startInterval(true).restore().travel({ durationSec: 20 });

    expect(walk.listSectionIndexes()).toEqual([0, 1]);
  });

  test('keeps the pace', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 200, hasLiveSteps: false });

    expect(walk.restore().takeReading().paceSecPerKm).toBeCloseTo(800);
  });

  test('resumes a killed walk in a new section, without the time in between', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 200 });
    walk.pause().travel({ durationSec: 20 }).restore();
    walk.startInterval(true).travel({ durationSec: 200 });

    expect(walk.listSectionIndexes()).toEqual([0, 1]);
    expect(walk.takeReading().distanceM).toBeCloseTo(500);
  });

  test('adds the distance of steps that the step history filled in', () => {
    const walk = new SyntheticWalk().startInterval(false);
    walk.travel({ durationSec: 600, hasLiveSteps: false }).fillStepHistory(1000);

    expect(walk.restore().takeReading().distanceM).toBeCloseTo(705.5);
  });

  test('never reads less than the distance last displayed', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 80 });

    expect(walk.restore(120).takeReading().distanceM).toBe(120);
  });
});

describe('replaceSteps', () => {
  test('gives the distance of a meter that is restored with the same steps', () => {
    const walk = new SyntheticWalk().travel({ durationSec: 300 });
    walk.travel({ durationSec: 400, turnDegreesPerSec: 40, noiseM: 1, hasLiveSteps: false });
    const lockedRange = { startMs: walk.nowMs - 400_000, endMs: walk.nowMs };
    walk.record.stepIntervals.push({ ...lockedRange, steps: 800 });

    walk.meter.replaceSteps(walk.record.stepIntervals, lockedRange.startMs);

    const { distanceM } = walk.takeReading();
    expect(distanceM).toBeCloseTo(walk.restore().takeReading().distanceM);
    expectWithin(distanceM, 375 + 600, 0.02);
  });

  test('does not measure the windows before the change again', () => {
    const walk = new SyntheticWalk().startInterval(false).travel({ durationSec: 60 });
    const { distanceM } = walk.startInterval(false).takeReading();

    walk.meter.replaceSteps(
      [{ startMs: walk.nowMs - 1000, endMs: walk.nowMs, steps: 900 }],
      walk.nowMs,
    );

    expect(walk.takeReading().distanceM).toBe(distanceM);
  });
});
