import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { setTimeZone } from '@/test/time-zone';

import { recordStepsAt, StepScenario } from './step-test-helpers';

async function startInZone(timeZone, now) {
  setTimeZone(timeZone);
  return StepScenario.start({ now });
}

async function changeTimeZone(app, timeZone) {
  setTimeZone(timeZone);
  await app.reopen();
  await app.advanceTime(MINUTE_MS);
}

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s in London has %i hours', async (date, hourCount) => {
  const app = await startInZone('Europe/London', `${date}T23:30`);
  await app.walk(100);
  const [hour] = await app.listHours(date);
  expect((app.today.endMs - app.today.startMs) / HOUR_MS).toBe(hourCount);
  expect((hour.startMs - app.today.startMs) / HOUR_MS).toBe(hourCount - 1);
});

test('hours start on the local hour in a zone with a half-hour offset', async () => {
  const app = await startInZone('Asia/Kolkata', '2027-01-10T09:10');
  await app.walk(100);
  const startMs = new Date('2027-01-10T09:00').getTime();
  expect(await app.listHours('2027-01-10')).toEqual([{ startMs, steps: 100 }]);
});

test('midnight opens a new day while paused', async () => {
  const app = await StepScenario.start({ now: '2027-01-10T23:58' });
  await app.setPaused(true);
  await app.walk(80);
  await app.advanceTime(2 * MINUTE_MS);
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 80, '2027-01-11': 0 });
});

test('eastward travel past midnight does not repeat the overlapping hours', async () => {
  const app = await startInZone('Europe/London', '2027-01-10T22:00');
  await app.walk(1000);
  await changeTimeZone(app, 'Asia/Dubai');
  await app.walk(30);
  await app.reopen();
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 1000, '2027-01-11': 30 });
});

test('westward travel with the app closed extends the day', async () => {
  const app = await startInZone('Europe/London', '2027-01-10T20:00');
  await app.walk(1000);
  await app.kill();
  await app.advanceTime(6 * HOUR_MS);
  setTimeZone('America/New_York');
  await app.walk(200);
  await app.launch();
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 1200 });
});

test('crossing the date line to an earlier date continues the open day', async () => {
  const app = await startInZone('Asia/Tokyo', '2027-01-11T10:00');
  await app.walk(1000);
  await changeTimeZone(app, 'Pacific/Honolulu');
  await app.walk(200);
  expect(app.today).toMatchObject({ date: '2027-01-11', steps: 1200 });
  expect(app.today.endMs).toBe(new Date('2027-01-12T00:00').getTime());
});

test('crossing the date line can skip a date', async () => {
  const app = await startInZone('Pacific/Pago_Pago', '2027-01-10T23:20');
  await app.walk(1000);
  await changeTimeZone(app, 'Pacific/Kiritimati');
  await app.walk(200);
  await app.reopen();
  expect(await app.getStepsByDate()).toEqual({ '2027-01-10': 1000, '2027-01-12': 200 });
});

test('a zone change while the app stays open moves the end of the day', async () => {
  const app = await startInZone('Europe/Paris', '2027-01-10T15:00');
  setTimeZone('Europe/London');
  await app.advanceTime(2 * MINUTE_MS);
  expect(app.today.endMs).toBe(Date.parse('2027-01-11T00:00Z'));
});

test('a clock that was set ahead by mistake returns to the right day', async () => {
  const app = await StepScenario.create();
  recordStepsAt(app.phone.stepSensor, '2027-01-10T10:00', 1000);
  await app.launch();
  app.phone.clock.advance(24 * HOUR_MS);
  await app.reopen();
  app.phone.clock.advance(-24 * HOUR_MS);
  await app.reopen();
  await app.walk(10);
  expect(app.today).toMatchObject({ date: '2027-01-10', steps: 1010 });
});
