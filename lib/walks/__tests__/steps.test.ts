import { expectWithin } from '@/test/expect-within';

import { createHarness } from './recorder-harness';

const TWO_STEPS_A_SECOND = { stepsPerMinute: 120 };

let harness;

beforeEach(async () => {
  harness = await createHarness();
});

afterEach(() => jest.restoreAllMocks());

async function walkLocked(durationSec) {
  await harness.setForeground(false);
  await harness.walk(durationSec, TWO_STEPS_A_SECOND);
  await harness.setForeground(true);
}

function breakSensorHistory() {
  jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('The step history is unavailable');
  return jest.spyOn(harness.phone.stepSensor, 'getStepHistory').mockRejectedValue(error);
}

test('the steps of a locked period appear on return', async () => {
  await harness.startWalk();
  await walkLocked(300);

  expect(harness.state.walk.steps).toBe(600);
});

test('live steps and the history of a locked period add up', async () => {
  await harness.startWalk();
  await harness.walk(60, TWO_STEPS_A_SECOND);
  await walkLocked(300);
  await harness.walk(60, TWO_STEPS_A_SECOND);

  expect(harness.state.walk.steps).toBe(840);
  expect((await harness.finish()).steps).toBe(840);
});

test('a glance that ends before the first sensor event loses no steps', async () => {
  await harness.startWalk();
  await walkLocked(60);
  await harness.wait(6);
  harness.phone.stepSensor.recordSteps(12, harness.phone.clock.now() - 1000);
  await walkLocked(60);

  expect((await harness.finish()).steps).toBe(252);
});

test('steps taken during a locked pause are not counted', async () => {
  await harness.startWalk();
  await harness.walk(60, TWO_STEPS_A_SECOND);
  await harness.recorder.pauseWalk();
  await walkLocked(300);
  await harness.recorder.resumeWalk();
  await harness.walk(60, TWO_STEPS_A_SECOND);

  expect((await harness.finish()).steps).toBe(240);
});

test('with motion access denied, the health store supplies the steps', async () => {
  harness.phone.stepSensor.setPermission('denied');
  await harness.startWalk();
  await harness.wait(60);
  harness.phone.healthStore.recordSteps(110, harness.phone.clock.now() - 1000);

  expect((await harness.finish()).steps).toBe(110);
});

test('with motion access denied, health steps appear while the app stays open', async () => {
  harness.phone.stepSensor.setPermission('denied');
  await harness.startWalk({ isMapOn: false });
  harness.phone.healthStore.recordSteps(110, harness.phone.clock.now() + 1000);
  await harness.wait(121);

  expect(harness.state.walk.steps).toBe(110);
});

test('steps in both histories count once', async () => {
  await harness.startWalk();
  harness.phone.healthStore.recordSteps(120, harness.phone.clock.now() + 1000);
  await walkLocked(60);

  expect((await harness.finish()).steps).toBe(120);
});

test('unknown steps do not shorten slow progress, as zero steps would', async () => {
  harness.phone.stepSensor.setPermission('denied');
  await harness.startWalk();
  await harness.walk(300, { speedMps: 0.4, turnDegreesPerSec: 1.5 });

  expectWithin((await harness.finish()).distanceM, 120, 0.15);
});

describe('a history that lags', () => {
  let walk;

  beforeEach(async () => {
    await harness.startWalk({ isMapOn: false });
    await harness.setForeground(false);
    harness.phone.clock.advance(600_000);
    await harness.setForeground(true);
    walk = await harness.finish();
    for (let minute = 0; minute < 10; minute += 1) {
      harness.phone.stepSensor.recordSteps(100, walk.startedAtMs + minute * 60_000);
    }
  });

  test('corrects the walk and its day on the next return to the app', async () => {
    await harness.setForeground(true);

    const corrected = await harness.readWalk(walk.id);
    expect(walk.steps).toBe(0);
    expect(corrected.steps).toBe(1000);
    expect(corrected.distanceM).toBeCloseTo(705.5);
    expect((await harness.readDay()).distanceM).toBeCloseTo(705.5);
  });

  test('corrects the walk within minutes while the app stays open', async () => {
    await harness.wait(120);

    expect((await harness.readWalk(walk.id)).steps).toBe(1000);
  });

  test('never lowers the steps when a later read fails', async () => {
    await harness.setForeground(true);
    breakSensorHistory();
    await harness.setForeground(true);

    expect((await harness.readWalk(walk.id)).steps).toBe(1000);
  });

  test('is read for the last time a day later', async () => {
    harness.phone.clock.advance(25 * 3_600_000);
    await harness.setForeground(true);

    expect(await harness.readWalk(walk.id)).toMatchObject({ steps: 1000, hasPendingSteps: false });
  });
});
