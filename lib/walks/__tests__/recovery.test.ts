import fc from 'fast-check';

import { expectWithin } from '@/test/expect-within';

import { createHarness } from './recorder-harness';

describe('after a kill', () => {
  let harness;

  beforeEach(async () => {
    harness = await createHarness();
    await harness.startWalk();
    await harness.walk(60);
  });

  test('the walk is offered, paused, with location updates stopped', async () => {
    await harness.kill();
    await harness.launch();

    expect(harness.state.walk).toMatchObject({ status: 'paused', activeSec: 60 });
    expect(harness.state.recovery).not.toBeNull();
    expect(harness.phone.locationTracker.state.isRunning).toBe(false);
  });

  test('resuming counts neither the time nor the travel in between', async () => {
    await harness.kill();
    await harness.walk(100, { stepsPerMinute: 0 });
    await harness.launch();
    await harness.recorder.resumeWalk();
    await harness.walk(60);

    const walk = await harness.finish();

    expect(walk.durationSec).toBe(120);
    expectWithin(walk.distanceM, 168, 0.02);
    expect(walk.sections).toHaveLength(2);
  });

  test('a paused walk is offered without the steps taken since', async () => {
    await harness.recorder.pauseWalk();
    await harness.kill();
    harness.walkWhileSuspended(10);
    await harness.launch();

    expect(harness.state.recovery).toEqual({ unrecordedPeriod: null });
  });

  test('a map turned off during a pause stays off', async () => {
    await harness.recorder.pauseWalk();
    await harness.recorder.setMapOn(false);
    await harness.kill();
    await harness.launch();
    await harness.recorder.resumeWalk();

    expect(harness.phone.locationTracker.state.isRunning).toBe(false);
  });

  test('a headless relaunch continues the walk and commits each fix', async () => {
    await harness.kill();
    await harness.launch({ isForeground: false });
    await harness.walk(31);

    expect(harness.state).toMatchObject({ recovery: null, walk: { status: 'recording' } });
    expect(await harness.countRows('route_points')).toBeGreaterThanOrEqual(90);
    expect(harness.state.walk.route).toHaveLength(1);
  });

  test('a headless launch hours later adds nothing, and offers the walk on opening', async () => {
    await harness.kill();
    await harness.wait(7200);
    await harness.launch({ isForeground: false });
    await harness.walk(10);
    await harness.setForeground(true);

    expect(harness.state.walk).toMatchObject({ status: 'paused', activeSec: 60 });
    expect(harness.state.recovery).not.toBeNull();
  });
});

describe('a map-off walk killed while suspended', () => {
  let harness;

  beforeEach(async () => {
    harness = await createHarness();
    await harness.startWalk({ isMapOn: false });
    await harness.walk(60, { stepsPerMinute: 120 });
    await harness.setForeground(false);
    await harness.kill();
    harness.walkWhileSuspended(70);
    harness.walkWhileSuspended(45, 0);
    harness.walkWhileSuspended(5);
    await harness.launch();
  });

  test('counts the continuous stepping once the user confirms it', async () => {
    await harness.recorder.resolveUnrecordedPeriod(true);

    const walk = await harness.finish();

    expect(walk).toMatchObject({ durationSec: 71 * 60, steps: 120 + 7700 });
    expect(walk.distanceM).toBeCloseTo(7820 * 0.7055);
  });

  test('keeps only the recorded part if the user declines', async () => {
    await harness.recorder.resolveUnrecordedPeriod(false);

    expect(await harness.finish()).toMatchObject({ durationSec: 60, steps: 120 });
  });

  test('counts a double confirmation once', async () => {
    const { recorder } = harness;
    await Promise.all([true, true].map((answer) => recorder.resolveUnrecordedPeriod(answer)));

    expect(harness.state.walk.activeSec).toBe(71 * 60);
  });

  test('keeps a confirmed period through another kill', async () => {
    await harness.recorder.resolveUnrecordedPeriod(true);
    await harness.kill();
    await harness.launch();

    expect(harness.state.recovery).toEqual({ unrecordedPeriod: null });
    expect(harness.state.walk).toMatchObject({ activeSec: 71 * 60, steps: 7820 });
  });
});

describe('random walks', () => {
  const SPEED_MPS = 1.411;
  const STEPS_PER_SEC = 2;
  const MAX_LOSS_SEC = 5;
  const legArbitrary = fc.record({
    durationSec: fc.integer({ min: 1, max: 70 }),
    isPaused: fc.boolean(),
    isMapOn: fc.boolean(),
    isLocked: fc.boolean(),
    hasSignal: fc.boolean(),
    isKilled: fc.boolean(),
  });

  test('a kill loses at most 5 s, and nothing is counted twice', async () => {
    const property = fc.asyncProperty(
      fc.array(legArbitrary, { minLength: 1, maxLength: 6 }),
      async (legs) => {
        const harness = await createHarness({ runsTimers: true });
        await harness.startWalk();
        let expectedSec = 0;
        for (const { durationSec, isPaused, isMapOn, isLocked, hasSignal, isKilled } of legs) {
          await harness.recorder.setMapOn(isMapOn);
          await (isPaused ? harness.recorder.pauseWalk() : harness.recorder.resumeWalk());
          if (isLocked) await harness.setForeground(false);
          const stepsPerMinute = STEPS_PER_SEC * 60;
          await harness.walk(durationSec, { speedMps: SPEED_MPS, stepsPerMinute, hasSignal });
          if (!isPaused) expectedSec += durationSec;
          if (isKilled) {
            await harness.kill();
            await harness.wait(600);
            await harness.launch();
            const lostSec = expectedSec - harness.state.walk.activeSec;
            expect(lostSec).toBeGreaterThanOrEqual(0);
            expect(lostSec).toBeLessThanOrEqual(MAX_LOSS_SEC);
            expectedSec -= lostSec;
          } else if (isLocked) await harness.setForeground(true);
        }

        const walk = await harness.finish();
        await harness.runtime.stop();

        const maxLostSec = MAX_LOSS_SEC * legs.filter((leg) => leg.isKilled).length;
        expect(walk.durationSec).toBe(expectedSec);
        expect(walk.steps).toBeLessThanOrEqual(expectedSec * STEPS_PER_SEC);
        expect(walk.steps).toBeGreaterThanOrEqual((expectedSec - maxLostSec) * STEPS_PER_SEC);
        // Steps are spread evenly within a stored interval, which can shift a step or two per leg.
        const toleranceM = legs.length * SPEED_MPS;
        expect(walk.distanceM).toBeLessThanOrEqual(expectedSec * SPEED_MPS + toleranceM);
        expect(walk.distanceM).toBeGreaterThanOrEqual(
          (expectedSec - maxLostSec) * SPEED_MPS - toleranceM,
        );
      },
    );
    await fc.assert(property, { numRuns: 30 });
  });
});
