import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { getProfile, insertProfile } from '@/lib/database/repositories/profile';
import { startRuntime } from '@/lib/runtime/runtime';
import { createTestPhone } from '@/test/test-phone';

async function launchApp(phone) {
  const runtime = await startRuntime(phone);
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

async function reopenApp(phone) {
  phone.lifecycle.reopenApp();
  await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => jest.restoreAllMocks());

test('an answer given before the profile exists is recorded once it does', async () => {
  const phone = await createTestPhone({ profile: null });
  phone.stepSensor.state.promptAnswer = 'denied';
  const { permissions, database } = await launchApp(phone);
  expect(await permissions.request('motion')).toBe('denied');
  await database.write((session) => insertProfile(session, SAMPLE_PROFILE));
  await jest.advanceTimersByTimeAsync(0);
  expect(await database.read(getProfile)).toMatchObject({ motionPermission: 'denied' });
});

test('a launch records what changed while the app was closed', async () => {
  const phone = await createTestPhone();
  phone.reminders.setPermission('denied');
  const { database } = await launchApp(phone);
  expect(await database.read(getProfile)).toMatchObject({ notificationPermission: 'denied' });
});

test('a return to the foreground publishes what changed in the settings', async () => {
  const phone = await createTestPhone();
  const { permissions } = await launchApp(phone);
  phone.healthStore.setPermission('denied');
  await reopenApp(phone);
  expect(permissions.store.getState().healthPermission).toBe('denied');
});

test('a refusal stays recorded while the system can still prompt', async () => {
  const phone = await createTestPhone({ profile: { motionPermission: 'denied' } });
  phone.stepSensor.setPermission('unknown');
  const { permissions } = await launchApp(phone);
  expect(permissions.store.getState().motionPermission).toBe('denied');
  await permissions.requestOrOpenSettings('motion');
  expect(permissions.store.getState().motionPermission).toBe('granted');
});

test.each([
  ['motion', [1, 0]],
  ['notification', [1, 0]],
  ['health', [0, 1]],
])('a denied %s permission opens its settings', async (kind, expectedOpenCounts) => {
  const phone = await createTestPhone();
  const { stepSensor, healthStore, reminders, systemSettings } = phone;
  for (const source of [stepSensor, healthStore, reminders]) source.setPermission('denied');
  const { permissions } = await launchApp(phone);
  await permissions.requestOrOpenSettings(kind);
  expect([systemSettings.openCount, healthStore.settingsOpenCount]).toEqual(expectedOpenCounts);
});

test('a failed read keeps the last known state', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await createTestPhone();
  phone.healthStore.getPermission = () => Promise.reject(new Error('Service unavailable'));
  const { permissions } = await launchApp(phone);
  expect(permissions.store.getState().healthPermission).toBe('granted');
});
