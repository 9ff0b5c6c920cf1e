import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { grantAllPermissions } from '@/dev/simulated/simulated-phone';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { insertProfile } from '@/lib/database/repositories/profile';
import { getCurrentStreak } from '@/lib/database/repositories/streaks';

import { changeProfile } from '../change-profile';
import { resolveDays } from '../resolve-days';
import { recordStepsAt, silenceWarnings, StepScenario } from './step-test-helpers';

afterEach(() => jest.restoreAllMocks());

async function finishOnboarding(app) {
  grantAllPermissions(app.phone);
  await app.runtime.database.write((session) => insertProfile(session, SAMPLE_PROFILE));
  await app.advanceTime(0);
}

test('the first import covers 30 days and begins when the profile appears', async () => {
  const app = await StepScenario.start({ profile: null });
  recordStepsAt(app.phone.healthStore, '2026-12-11T10:00', 1000);
  recordStepsAt(app.phone.healthStore, '2026-12-12T10:00', 2000);
  expect(app.today).toBeNull();
  await finishOnboarding(app);
  expect(await app.getStepsByDate()).toEqual({ '2026-12-12': 2000, '2027-01-10': 0 });
});

test('a goal that the first import meets is not celebrated', async () => {
  const app = await StepScenario.start({ profile: null });
  recordStepsAt(app.phone.healthStore, '2027-01-10T10:00', 9000);
  await finishOnboarding(app);
  expect(app.today).toMatchObject({ steps: 9000, goalCelebrated: true });
});

test('a source that never answers delays neither the launch nor the other source', async () => {
  const app = await StepScenario.create();
  app.phone.healthStore.getDaySteps = () => new Promise(() => {});
  recordStepsAt(app.phone.stepSensor, '2027-01-10T10:00', 700);
  await app.launch();
  expect(app.today.steps).toBe(700);
});

test('with no source, each new day opens at zero', async () => {
  const app = await StepScenario.create();
  app.phone.stepSensor.setPermission('denied');
  app.phone.healthStore.setPermission('unavailable');
  await app.launch();
  await app.advanceTime(12 * HOUR_MS);
  expect(app.today).toMatchObject({ date: '2027-01-11', steps: 0, stepGoal: 8000 });
});

test('with motion denied, watch steps arrive while the app stays open', async () => {
  const app = await StepScenario.create();
  app.phone.stepSensor.setPermission('denied');
  await app.launch();
  app.phone.healthStore.recordSteps(900, Date.now());
  await app.advanceTime(3 * MINUTE_MS);
  expect(app.today).toMatchObject({ steps: 900, source: 'health' });
});

test('a late watch sync raises yesterday and restores the streak', async () => {
  const app = await StepScenario.create();
  recordStepsAt(app.phone.stepSensor, '2027-01-09T10:00', 3000);
  recordStepsAt(app.phone.healthStore, '2027-01-09T10:00', 3000);
  await app.launch();
  recordStepsAt(app.phone.healthStore, '2027-01-09T19:00', 6000);
  await app.reopen();
  const { database } = app.runtime;
  expect(await database.read((session) => getCurrentStreak(session, '2027-01-10'))).toBe(1);
});

test('motion access granted later imports the history and starts live steps', async () => {
  const app = await StepScenario.create();
  app.phone.stepSensor.setPermission('unknown');
  recordStepsAt(app.phone.stepSensor, '2027-01-05T10:00', 5000);
  await app.launch();
  await app.runtime.permissions.request('motion');
  await app.advanceTime(0);
  await app.walk(20);
  expect(await app.getStepsByDate()).toEqual({ '2027-01-05': 5000, '2027-01-10': 20 });
});

test('a hidden HealthKit refusal that is lifted later imports the history', async () => {
  const app = await StepScenario.create();
  app.phone.healthStore.setPermission('requested');
  await app.launch();
  recordStepsAt(app.phone.healthStore, '2026-12-20T10:00', 5000);
  await app.reopen();
  expect(await app.getStepsByDate()).toMatchObject({ '2026-12-20': 5000 });
});

test('a day imported after a change of goal keeps the goal of its time', async () => {
  const app = await StepScenario.start();
  await app.kill();
  await app.advanceTime(48 * HOUR_MS);
  await app.launch();
  await app.runtime.database.write((session) =>
    changeProfile(session, { stepGoal: 12_000 }, '2027-01-12'),
  );
  recordStepsAt(app.phone.healthStore, '2027-01-11T10:00', 9000);
  await app.reopen();
  expect((await app.listDays()).map((day) => day.stepGoal)).toEqual([8000, 8000, 12_000]);
});

test('a date without a row has the goal of its time, long before the next row', async () => {
  const app = await StepScenario.start();
  await app.kill();
  await app.advanceTime(20 * 24 * HOUR_MS);
  await app.launch();
  const { database } = app.runtime;
  await database.write((session) => changeProfile(session, { stepGoal: 12_000 }, '2027-01-30'));

  const days = await database.read((session) => resolveDays(session, '2027-01-15', '2027-01-15'));

  expect(days.map((day) => day.stepGoal)).toEqual([8000]);
});

test.each([
  ['failed', () => Promise.reject(new Error('Protected health data is inaccessible'))],
  ['empty', async () => []],
])('a %s query never lowers a count', async (_name, getStepHistory) => {
  silenceWarnings();
  const app = await StepScenario.create();
  recordStepsAt(app.phone.healthStore, '2027-01-10T10:00', 5000);
  await app.launch();
  app.phone.healthStore.getStepHistory = getStepHistory;
  await app.reopen();
  expect([app.today.steps, await app.sumHours('2027-01-10')]).toEqual([5000, 5000]);
});

test('an import that exceeds the quota continues at the next sync', async () => {
  silenceWarnings();
  const app = await StepScenario.create();
  const { healthStore } = app.phone;
  recordStepsAt(healthStore, '2027-01-10T10:00', 100);
  recordStepsAt(healthStore, '2026-12-20T10:00', 5000);
  jest
    .spyOn(healthStore, 'getDaySteps')
    .mockResolvedValueOnce(100)
    .mockRejectedValueOnce(new Error('API call quota exceeded'));
  await app.launch();
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 100 });
  await app.reopen();
  expect(await app.getStepsByDate()).toEqual({ '2026-12-20': 5000, '2027-01-10': 100 });
});

test('a later sync with nothing new costs two health reads', async () => {
  const app = await StepScenario.create();
  recordStepsAt(app.phone.healthStore, '2027-01-10T10:00', 100);
  await app.launch();
  const query = jest.spyOn(app.phone.healthStore, 'getStepHistory');
  await app.reopen();
  expect(query).toHaveBeenCalledTimes(2);
});

test('the hours are those of the source with the higher count', async () => {
  const app = await StepScenario.create();
  recordStepsAt(app.phone.stepSensor, '2027-01-10T08:59', 500);
  recordStepsAt(app.phone.healthStore, '2027-01-10T09:01', 600);
  await app.launch();
  expect(await app.listHours('2027-01-10')).toEqual([
    { startMs: Date.parse('2027-01-10T08:00Z'), steps: 0 },
    { startMs: Date.parse('2027-01-10T09:00Z'), steps: 600 },
  ]);
});

test.each([
  ['a missed goal', ['09', '08'], '07', 2],
  ['a missed goal yesterday', ['08', '07'], '09', 0],
  ['a day without a row', ['10', '09', '07'], '05', 2],
])('%s ends the streak', async (_name, goalDays, missedDay, expected) => {
  const app = await StepScenario.create();
  for (const day of goalDays) recordStepsAt(app.phone.stepSensor, `2027-01-${day}T10:00`, 8000);
  recordStepsAt(app.phone.stepSensor, `2027-01-${missedDay}T10:00`, 7999);
  await app.launch();
  const { database } = app.runtime;
  expect(await database.read((session) => getCurrentStreak(session, '2027-01-10'))).toBe(expected);
});
