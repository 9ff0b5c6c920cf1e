import { toClockTime } from '@/domain/clock-time';
import { toDateKey } from '@/domain/date-keys';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createTestPhone, seedDatabase } from '@/test/test-phone';
import { setTimeZone } from '@/test/time-zone';

import { updateProfile } from '../../database/repositories/profile';
import { updateReminder } from '../../database/repositories/reminders';
import { deleteWaterEntry, upsertWaterEntry } from '../../database/repositories/water';
import { profiles } from '../../database/schema/profile';
import { startRuntime } from '../../runtime/runtime';

const STEP_SAVE_MS = 10_000;

let phone;
let runtime;

async function startWith(kinds, now = '2027-01-10T15:00') {
  phone = await createTestPhone({ now });
  await seedDatabase(phone, async (session) => {
    for (const kind of kinds) await updateReminder(session, kind, { enabled: true });
  });
  await launchApp();
}

async function launchApp() {
  runtime = await startRuntime(phone);
  await jest.advanceTimersByTimeAsync(0);
}

async function writeData(operation) {
  await runtime.database.write(operation);
  await jest.advanceTimersByTimeAsync(0);
}

function addWater(ml) {
  const entry = { id: 'drink', atMs: Date.now(), date: toDateKey(Date.now()), ml };
  return writeData((session) => upsertWaterEntry(session, entry));
}

async function addSteps(stepCount) {
  phone.stepSensor.addSteps(stepCount);
  await jest.advanceTimersByTimeAsync(STEP_SAVE_MS);
}

function listPending() {
  return [...phone.reminders.pending.values()];
}

function getNextTimeMs({ trigger }) {
  if (trigger.type === 'once') return trigger.atMs;
  const todayAtMs = new Date().setHours(trigger.hour, trigger.minute, 0, 0);
  return todayAtMs > Date.now() ? todayAtMs : todayAtMs + 24 * HOUR_MS;
}

function getNextDelivery() {
  const timeMs = Math.min(...listPending().map(getNextTimeMs));
  return `${toDateKey(timeMs)} ${toClockTime(timeMs)}`;
}

function listTitlesWithCount() {
  return listPending()
    .map(({ title }) => title)
    .filter((title) => /\d/.test(title));
}

afterEach(async () => {
  await runtime.stop();
  jest.restoreAllMocks();
});

it('schedules nothing by default', async () => {
  await startWith([]);
  expect(listPending()).toEqual([]);
});

it('field case 20: a water goal met at 15:00 silences reminders until 08:00 tomorrow', async () => {
  await startWith(['water']);
  expect(getNextDelivery()).toBe('2027-01-10 16:00');
  await addWater(2000);
  expect(getNextDelivery()).toBe('2027-01-11 08:00');
});

it('resumes water reminders when a deleted drink undoes the goal', async () => {
  await startWith(['water']);
  await addWater(2000);
  await writeData((session) => deleteWaterEntry(session, 'drink'));
  expect(getNextDelivery()).toBe('2027-01-10 16:00');
});

it('silences the nudge at the step goal', async () => {
  await startWith(['walk']);
  await addSteps(100);
  await addSteps(7900);
  expect(getNextDelivery()).toBe('2027-01-11 18:00');
});

it('resumes the nudge when the step goal is raised', async () => {
  await startWith(['walk']);
  await addSteps(8000);
  await writeData((session) => updateProfile(session, { stepGoal: 10_000 }));
  expect(getNextDelivery()).toBe('2027-01-10 18:00');
});

it('restores the daily triggers at midnight', async () => {
  await startWith(['water'], '2027-01-10T21:00');
  await addWater(2000);
  await jest.advanceTimersByTimeAsync(3 * HOUR_MS);
  expect(listPending().map(({ trigger }) => trigger.type)).toEqual(Array(8).fill('daily'));
});

it('restores the daily triggers at a launch on a later day', async () => {
  await startWith(['water']);
  await addWater(2000);
  await runtime.stop();
  jest.setSystemTime(new Date('2027-01-12T09:00'));
  await launchApp();
  expect(listPending().map(({ trigger }) => trigger.type)).toEqual(Array(8).fill('daily'));
});

it('moves one-time reminders to local time after a time zone change', async () => {
  await startWith(['water']);
  await addWater(2000);
  setTimeZone('Europe/Athens');
  phone.lifecycle.reopenApp();
  await jest.advanceTimersByTimeAsync(0);
  const onceTimes = listPending()
    .filter(({ trigger }) => trigger.type === 'once')
    .map(({ trigger }) => toClockTime(trigger.atMs));
  expect(new Set(onceTimes)).toEqual(new Set(['18:00', '20:00', '22:00']));
});

it('does not reschedule for each step', async () => {
  await startWith(['walk', 'progress', 'water']);
  await addSteps(20);
  phone.reminders.calls.length = 0;
  for (let index = 0; index < 30; index += 1) await addSteps(20);
  expect(phone.reminders.calls).toEqual([]);
});

it('updates the stated count after 15 minutes', async () => {
  await startWith(['progress']);
  await addSteps(100);
  await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);
  await addSteps(200);
  expect(listTitlesWithCount()).toEqual(['300 steps as of 15:20']);
});

it('updates the stated count when the user leaves the app', async () => {
  await startWith(['progress']);
  await addSteps(100);
  await addSteps(200);
  phone.stepSensor.addSteps(5);
  phone.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(listTitlesWithCount()).toEqual(['305 steps as of 15:00']);
});

it('follows the notification permission', async () => {
  await startWith(['walk']);
  const pendingCounts = [];
  for (const permission of ['denied', 'granted']) {
    phone.reminders.setPermission(permission);
    phone.lifecycle.reopenApp();
    await jest.advanceTimersByTimeAsync(0);
    pendingCounts.push(listPending().length);
  }
  expect(pendingCounts).toEqual([0, 1]);
});

it('leaves the notifications of a session alone', async () => {
  await startWith(['walk']);
  await phone.reminders.schedule({ id: 'session-main', trigger: { type: 'once', atMs: 0 } });
  await writeData((session) => updateReminder(session, 'walk', { enabled: false }));
  expect(await phone.reminders.listPendingIds()).toEqual(['session-main']);
});

it('stays within 60 pending while it replaces one full set with another', async () => {
  await startWith(['walk', 'progress', 'water', 'weighin']);
  await addSteps(8000);
  await addWater(2000);
  await writeData((session) => updateReminder(session, 'water', { time: '07:15' }));
  expect(phone.reminders.maxPendingCount).toBeLessThanOrEqual(60);
});

it('keeps pending alarms untouched at a launch in the background', async () => {
  await startWith(['walk', 'water']);
  await runtime.stop();
  phone.reminders.calls.length = 0;
  phone.lifecycle.setForeground(false);
  await launchApp();
  expect(phone.reminders.calls).toEqual([]);
});

it('schedules pending reminders again at a launch in the foreground', async () => {
  await startWith(['walk']);
  await runtime.stop();
  phone.reminders.calls.length = 0;
  await launchApp();
  expect(phone.reminders.calls).toMatchObject([{ method: 'schedule' }]);
});

it('removes pending and delivered notifications when it starts without a profile', async () => {
  await startWith(['progress']);
  await addSteps(100);
  await runtime.stop();
  await runtime.database.write((session) => session.delete(profiles));
  await runtime.start();
  expect(listPending()).toEqual([]);
  expect(phone.reminders.calls.at(-1)).toEqual({ method: 'dismissDelivered' });
});

it('reports a failed schedule call and succeeds on retry', async () => {
  await startWith([]);
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(phone.reminders, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));
  await writeData((session) => updateReminder(session, 'walk', { enabled: true }));
  const { failure } = runtime.failures.store.getState();
  expect(failure.message).toBe('Couldn’t update your reminders.');
  failure.retry();
  await jest.advanceTimersByTimeAsync(0);
  expect(listPending()).toHaveLength(1);
});
