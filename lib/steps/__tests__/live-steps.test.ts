import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { dailyActivity } from '@/lib/database/schema/activity';

import { changeProfile } from '../change-profile';
import { delayHistory, recordStepsAt, silenceWarnings, StepScenario } from './step-test-helpers';

afterEach(() => jest.restoreAllMocks());

test('a live event is published before it is saved', async () => {
  const app = await StepScenario.start();
  app.phone.stepSensor.addSteps(4000);
  expect(app.today).toMatchObject({ steps: 4000, kcal: 160, activeMin: 40 });
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 0 });
});

test('steps cause at most one write per 10 s, with a watch reporting too', async () => {
  const app = await StepScenario.start();
  const writeTimesMs = [];
  app.runtime.database.watchTables([dailyActivity], () => writeTimesMs.push(Date.now()));
  for (let second = 0; second < 300; second += 1) {
    await app.advanceTime(SECOND_MS);
    app.phone.stepSensor.addSteps(2);
    app.phone.healthStore.recordSteps(2, Date.now());
  }
  const gapsMs = writeTimesMs.slice(1).map((timeMs, index) => timeMs - writeTimesMs[index]);
  expect(Math.min(...gapsMs)).toBe(10 * SECOND_MS);
});

test('going to the background saves at once', async () => {
  const app = await StepScenario.start();
  app.phone.stepSensor.addSteps(30);
  await app.setForeground(false);
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 30 });
});

test('live steps and the history of a background period add up', async () => {
  const app = await StepScenario.start();
  await app.walk(100);
  await app.setForeground(false);
  await app.walk(500);
  await app.setForeground(true);
  await app.walk(10);
  expect(app.today.steps).toBe(610);
});

test('steps during a slow history query are added to its result', async () => {
  const app = await StepScenario.create();
  const { stepSensor } = app.phone;
  recordStepsAt(stepSensor, '2027-01-10T08:00', 1000);
  const getStepHistory = stepSensor.getStepHistory.bind(stepSensor);
  stepSensor.getStepHistory = async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, 15 * SECOND_MS));
    return getStepHistory(...parameters);
  };
  await app.launch();
  await app.walk(40);
  expect(app.today.steps).toBe(1040);
});

test('a lagging history neither lowers the count nor repeats live steps', async () => {
  const app = await StepScenario.create();
  delayHistory(app.phone.stepSensor, 3 * MINUTE_MS);
  await app.launch();
  await app.walk(100);
  await app.setForeground(false);
  await app.walk(200);
  await app.setForeground(true);
  await app.walk(10);
  expect(app.today.steps).toBe(110);
  await app.advanceTime(5 * MINUTE_MS);
  expect(app.today.steps).toBe(310);
});

test('nothing listens or polls while paused', async () => {
  const app = await StepScenario.start();
  await app.setPaused(true);
  const sensorQuery = jest.spyOn(app.phone.stepSensor, 'getStepHistory');
  const healthQuery = jest.spyOn(app.phone.healthStore, 'getStepHistory');
  await app.advanceTime(HOUR_MS);
  expect(app.phone.stepSensor.liveSteps.listenerCount).toBe(0);
  expect([...sensorQuery.mock.calls, ...healthQuery.mock.calls]).toEqual([]);
});

test('reopening the app while paused reads the history and stays paused', async () => {
  const app = await StepScenario.start({ profile: { trackingPaused: true } });
  await app.walk(200);
  await app.reopen();
  await app.walk(50);
  expect(app.today.steps).toBe(200);
});

test('steps survive a failed write', async () => {
  silenceWarnings();
  const app = await StepScenario.start();
  app.phone.databaseFaults.state.fault = 'write';
  await app.walk(70);
  app.phone.databaseFaults.state.fault = 'none';
  app.runtime.failures.store.getState().failure.retry();
  await app.advanceTime(0);
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 70 });
});

test('a start on a new day with a full disk still shows live steps', async () => {
  silenceWarnings();
  const app = await StepScenario.start();
  await app.runtime.stop();
  await app.advanceTime(24 * HOUR_MS);
  app.phone.databaseFaults.state.fault = 'write';
  await app.runtime.start();
  await app.walk(70);
  expect(app.today).toMatchObject({ date: '2027-01-11', steps: 70 });
});

test('new goals and measurements apply to today and leave yesterday', async () => {
  const app = await StepScenario.create();
  recordStepsAt(app.phone.stepSensor, '2027-01-09T10:00', 1000);
  recordStepsAt(app.phone.stepSensor, '2027-01-10T10:00', 1000);
  await app.launch();
  await app.runtime.database.write((session) =>
    changeProfile(session, { stepGoal: 500, weightKg: 140 }, '2027-01-10'),
  );
  await app.advanceTime(0);
  expect((await app.listDays())[0]).toMatchObject({ stepGoal: 8000, kcal: 40 });
  expect(app.today).toMatchObject({ stepGoal: 500, kcal: 80 });
});

test('stopping saves pending steps and leaves no listener', async () => {
  const app = await StepScenario.start();
  app.phone.stepSensor.addSteps(9);
  await app.runtime.stop();
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 9 });
  expect(app.phone.stepSensor.liveSteps.listenerCount).toBe(0);
});
