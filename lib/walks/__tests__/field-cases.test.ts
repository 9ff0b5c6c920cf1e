import { moveCoordinate, START_COORDINATE } from '@/dev/simulated/move-coordinate';
import { expectWithin } from '@/test/expect-within';

import { createHarness } from './recorder-harness';

const STEADY_LEG = { speedMps: 1.25, stepsPerMinute: 105 };

function deliverFix({ phone }, northM, accuracyM) {
  const position = moveCoordinate(START_COORDINATE, northM, 0);
  const timestampMs = phone.clock.now();
  return phone.locationTracker.deliverFixes([{ ...position, timestampMs, accuracyM }]);
}

let harness;

beforeEach(async () => {
  harness = await createHarness();
  await harness.startWalk();
});

test('field case 9: standing still with sixty 3 m jumps adds no distance', async () => {
  for (let index = 0; index < 60; index += 1) {
    await harness.wait(1);
    await deliverFix(harness, (index % 2) * 3, 10);
  }

  expect(harness.state.walk.distanceM).toBe(0);
  expect((await harness.finish()).distanceM).toBe(0);
});

test('field case 10: a cached first fix 800 m away does not count', async () => {
  await deliverFix(harness, 800, 5);
  await harness.walk(800, STEADY_LEG);

  expectWithin((await harness.finish()).distanceM, 1000, 0.02);
});

test('field case 11: travel during a pause is not counted and splits the route', async () => {
  await harness.walk(400, STEADY_LEG);
  await harness.recorder.pauseWalk();
  await harness.walk(240, STEADY_LEG);
  await harness.recorder.resumeWalk();
  await harness.walk(400, STEADY_LEG);

  const walk = await harness.finish();

  expectWithin(walk.distanceM, 1000, 0.01);
  expect(walk.sections).toHaveLength(2);
  expect(walk.steps).toBe(1400);
});

test('field case 12: paused time is not part of the duration', async () => {
  await harness.walk(600);
  await harness.recorder.pauseWalk();
  await harness.wait(300);
  await harness.recorder.resumeWalk();
  await harness.walk(600);

  expect((await harness.finish()).durationSec).toBe(1200);
});

test('field case 13: a walk killed at 600 s and 800 m is finished as such two hours later', async () => {
  await harness.walk(600, { speedMps: 4 / 3 });
  await harness.kill();
  await harness.wait(7200);
  await harness.launch();

  expect(harness.state.recovery).toEqual({ unrecordedPeriod: null });
  const walk = await harness.finish();
  expect(walk.durationSec).toBe(600);
  expectWithin(walk.distanceM, 800, 0.01);
});

test('field case 16: 2 km of steady progress without steps counts in full', async () => {
  await harness.walk(1600, { speedMps: 1.25, stepsPerMinute: 0 });

  const walk = await harness.finish();

  expectWithin(walk.distanceM, 2000, 0.01);
  expect(walk.steps).toBe(0);
});

test('field case 22: a winding walk on a locked phone gets its steps from the history', async () => {
  await harness.setForeground(false);
  for (let bend = 0; bend < 20; bend += 1) {
    await harness.walk(40, { ...STEADY_LEG, turnDegreesPerSec: bend % 2 === 0 ? 5 : -5 });
  }
  await harness.setForeground(true);

  const walk = await harness.finish();

  expectWithin(walk.distanceM, 1000, 0.05);
  expect(walk.steps).toBe(1400);
});
