import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createTestPhone } from '@/test/test-phone';

import { updateProfile } from '../../database/repositories/profile';
import { profiles } from '../../database/schema/profile';
import { startRuntime } from '../../runtime/runtime';
import { loadSnapshot } from '../snapshot-storage';

let phone;
let runtime;

async function launchApp() {
  runtime = await startRuntime(phone);
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
}

async function startWithSteps(stepCount, now = '2027-01-10T12:00') {
  phone = await createTestPhone({ now });
  phone.stepSensor.recordSteps(stepCount, Date.now() - HOUR_MS);
  await launchApp();
}

function listPublishedSteps() {
  return phone.widgetPublisher.publishedSnapshots.map((snapshot) => snapshot?.steps ?? null);
}

afterEach(async () => {
  await runtime.stop();
  jest.restoreAllMocks();
});

it('publishes the synced count at launch, not the one from before the sync', async () => {
  await startWithSteps(4000);
  expect(phone.widgetPublisher.publishedSnapshots).toMatchObject([
    { date: '2027-01-10', style: 'full', units: 'metric', steps: 4000, kcal: 160 },
  ]);
});

it('publishes every 15 minutes during an hour of walking', async () => {
  await startWithSteps(1000);
  for (let minute = 0; minute < 60; minute += 1) {
    phone.stepSensor.addSteps(100);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }
  expect(listPublishedSteps()).toEqual([1000, 2500, 4000, 5500, 7000]);
});

it('publishes the last count when the limit ends', async () => {
  await startWithSteps(1000);
  phone.stepSensor.addSteps(50);
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
  expect(listPublishedSteps()).toEqual([1000, 1050]);
});

it('does not publish unchanged figures', async () => {
  await startWithSteps(1000);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listPublishedSteps()).toEqual([1000]);
});

it('keeps the limit across a process restart', async () => {
  await startWithSteps(1000);
  await runtime.stop();
  phone.stepSensor.recordSteps(500, Date.now() - 1);
  await launchApp();
  await jest.advanceTimersByTimeAsync(14 * MINUTE_MS);
  expect(listPublishedSteps()).toEqual([1000]);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listPublishedSteps()).toEqual([1000, 1500]);
});

it.each([
  [{ widgetStyle: 'steps' }, { style: 'steps' }],
  [{ units: 'imperial' }, { units: 'imperial' }],
  [{ stepGoal: 9000 }, { stepGoal: 9000 }],
])('publishes the change %j at once', async (changes, expected) => {
  await startWithSteps(1000);
  await runtime.database.write((session) => updateProfile(session, changes));
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.widgetPublisher.publishedSnapshots.at(-1)).toMatchObject(expected);
});

it('publishes the new day at midnight, within the limit', async () => {
  await startWithSteps(8380, '2027-01-10T23:58');
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(listPublishedSteps()).toEqual([8380, 0]);
});

it('publishes at once when the services restart after a restore', async () => {
  await startWithSteps(1000);
  await runtime.stop();
  await runtime.start();
  expect(listPublishedSteps()).toEqual([1000, 1000]);
});

it('clears the widget and the stored snapshot after an erase', async () => {
  await startWithSteps(1000);
  await runtime.stop();
  await runtime.database.write((session) => session.delete(profiles));
  await runtime.start();
  expect(listPublishedSteps()).toEqual([1000, null]);
  expect(await loadSnapshot(phone.storage)).toBeNull();
});

it('does not count a failed publish against the limit', async () => {
  await startWithSteps(1000);
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(phone.widgetPublisher, 'publish').mockRejectedValueOnce(new Error('No layout'));
  phone.stepSensor.addSteps(50);
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
  await runtime.widgetUpdater.refresh();
  expect(listPublishedSteps()).toEqual([1000, 1050]);
});

it('publishes nothing after it stops', async () => {
  await startWithSteps(1000);
  phone.stepSensor.addSteps(50);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await runtime.stop();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(listPublishedSteps()).toEqual([1000]);
});
