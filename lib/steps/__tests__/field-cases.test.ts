import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { getCurrentStreak } from '@/lib/database/repositories/streaks';
import { setTimeZone } from '@/test/time-zone';

import { recordStepsAt, StepScenario } from './step-test-helpers';

test('field case 1: steps on either side of midnight belong to their own months', async () => {
  const app = await StepScenario.start({ now: '2027-01-31T23:30' });
  await app.walk(600);
  await app.advanceTime(30 * MINUTE_MS);
  await app.walk(50);
  expect(await app.getStepsByDate()).toEqual({ '2027-01-31': 600, '2027-02-01': 50 });
});

test('field case 2: a change from UTC+8 to UTC+7 keeps the day', async () => {
  setTimeZone('Asia/Singapore');
  const app = await StepScenario.create({ now: '2027-01-10T15:00' });
  recordStepsAt(app.phone.stepSensor, '2027-01-10T00:30', 5000);
  await app.launch();
  setTimeZone('Asia/Bangkok');
  await app.reopen();
  await app.walk(300);
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 5300 });
});

test('field case 3: a reboot loses no steps', async () => {
  const app = await StepScenario.start();
  await app.walk(4120);
  await app.kill();
  await app.launch();
  await app.walk(300);
  expect(app.today.steps).toBe(4420);
});

test('field case 4: three days with the app closed stay separate', async () => {
  const app = await StepScenario.start();
  await app.kill();
  for (const stepCount of [4000, 6000, 5000]) {
    await app.advanceTime(24 * HOUR_MS);
    await app.walk(stepCount);
  }
  await app.launch();
  expect(await app.getStepsByDate()).toEqual({
    '2027-01-10': 0,
    '2027-01-11': 4000,
    '2027-01-12': 6000,
    '2027-01-13': 5000,
  });
});

test('field case 5: steps that phone and watch both record count once', async () => {
  const app = await StepScenario.start();
  app.phone.healthStore.recordSteps(6000, Date.now());
  await app.walk(6000);
  await app.reopen();
  expect(app.today).toMatchObject({ steps: 6000, source: 'merged' });
});

test('field case 6: without health access, steps taken with the app closed count', async () => {
  const app = await StepScenario.create();
  app.phone.healthStore.setPermission('denied');
  await app.launch();
  await app.walk(1000);
  await app.kill();
  await app.walk(200);
  await app.launch();
  expect(app.today.steps).toBe(1200);
});

test('field case 8: an unfinished today keeps a streak of five', async () => {
  const app = await StepScenario.create();
  for (const day of [5, 6, 7, 8, 9]) {
    recordStepsAt(app.phone.stepSensor, `2027-01-0${day}T10:00`, 8000);
  }
  await app.launch();
  await app.walk(200);
  const { database } = app.runtime;
  expect(await database.read((session) => getCurrentStreak(session, '2027-01-10'))).toBe(5);
});
