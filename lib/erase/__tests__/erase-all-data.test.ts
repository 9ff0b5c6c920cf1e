import { Buffer } from 'node:buffer';

import { backUpToText, readFixture, restoreContent } from '@/test/backup-helpers';
import { readAllRows } from '@/test/database-rows';
import { createTestPhone } from '@/test/test-phone';

import { planCredits } from '../../database/schema/entitlement';
import { finishOnboarding } from '../../onboarding/finish-onboarding';
import { createOnboardingState } from '../../onboarding/onboarding-state';
import { startRuntime } from '../../runtime/runtime';
import { eraseAllData } from '../erase-all-data';

let phone;
let runtime;

beforeEach(async () => {
  phone = await createTestPhone();
  runtime = await startRuntime(phone);
  await restoreContent({ runtime }, readFixture());
  await backUpToText({ phone, runtime });
  await jest.advanceTimersByTimeAsync(60_000);
});

afterEach(() => runtime.stop());

async function eraseAndSettle() {
  await eraseAllData(runtime);
  await jest.advanceTimersByTimeAsync(60_000);
}

function completeOnboarding() {
  const heightCm = { centimeters: '180', feet: '', inches: '' };
  const bodyText = { heightCm, weightKg: '80', ageYears: '30', sex: 'male' };
  return finishOnboarding(runtime, { ...createOnboardingState(phone.locale), bodyText });
}

async function listFilledTableNames() {
  const rowsByTable = await readAllRows(phone);
  return Object.keys(rowsByTable).filter((name) => rowsByTable[name].length > 0);
}

test('no row remains outside the purchase tables, the install id included', async () => {
  expect(await listFilledTableNames()).toContain('installations');

  await eraseAndSettle();

  expect((await listFilledTableNames()).filter((name) => name !== 'entitlements')).toEqual([]);
});

test('no erased text remains in the database file', async () => {
  await eraseAndSettle();

  expect(Buffer.from(phone.connection.exportImage()).includes('walk-1')).toBe(false);
});

test('the storage is emptied and the preferences return to their defaults', async () => {
  await runtime.preferences.update({ appearance: 'dark' });

  await eraseAndSettle();

  expect([...phone.storage.items.keys()]).toEqual([]);
  expect(runtime.preferences.store.getState().appearance).toBe('system');
});

test('the widget is cleared', async () => {
  expect(phone.widgetPublisher.publishedSnapshots.at(-1)).not.toBeNull();

  await eraseAndSettle();

  expect(phone.widgetPublisher.publishedSnapshots.at(-1)).toBeNull();
});

test('no notification is pending', async () => {
  expect(await phone.reminders.listPendingIds()).not.toEqual([]);

  await eraseAndSettle();

  expect(await phone.reminders.listPendingIds()).toEqual([]);
});

test('no exported file remains', async () => {
  expect(phone.files.temporaryFiles.size).toBe(1);

  await eraseAndSettle();

  expect(phone.files.temporaryFiles.size).toBe(0);
});

test('purchases remain, including a credit that was not saved yet', async () => {
  await runtime.database.write((session) =>
    session.insert(planCredits).values({ id: 'bought', source: 'purchase', grantedAtMs: 1 }),
  );
  await phone.storage.setItem('unsavedVideoCreditId', 'earned');

  await eraseAndSettle();

  const credits = await runtime.database.read((session) => session.select().from(planCredits));
  expect(credits.map(({ id }) => id)).toEqual(['bought', 'earned']);
});

test('a store that fails is reported, and the database is still erased', async () => {
  jest.spyOn(phone.files, 'deleteTemporaryFiles').mockRejectedValue(new Error('Access denied'));

  await expect(eraseAllData(runtime)).rejects.toThrow('Access denied');

  expect(await listFilledTableNames()).not.toContain('profiles');
});

test('the write-ahead log is truncated even when there is no space to vacuum', async () => {
  const truncateLog = jest.spyOn(runtime.database, 'truncateLog');
  const { query } = phone.connection;
  jest
    .spyOn(phone.connection, 'query')
    .mockImplementation((statement, parameters) =>
      statement === 'vacuum'
        ? Promise.reject(new Error('database or disk is full'))
        : query(statement, parameters),
    );

  await expect(eraseAllData(runtime)).rejects.toThrow('vacuum');

  expect(truncateLog).toHaveBeenCalled();
});

describe('onboarding after an erase', () => {
  beforeEach(async () => {
    await eraseAndSettle();
    await completeOnboarding();
    await jest.advanceTimersByTimeAsync(60_000);
  });

  test('counts each live step once, for the new profile', () => {
    phone.stepSensor.addSteps(100);

    expect(runtime.stepTracker.store.getState().today).toMatchObject({ steps: 100, heightCm: 180 });
  });

  test('restores the widget and the walk reminder', async () => {
    expect(phone.widgetPublisher.publishedSnapshots.at(-1)).toMatchObject({ steps: 0 });
    expect(await phone.reminders.listPendingIds()).toEqual([expect.stringContaining('walk')]);
  });

  test('requests a first plan with a new install id', async () => {
    await runtime.planCreator.createPlan({ goal: 'fitness', level: 1 });

    const [{ headers, body }] = phone.planServer.requests;
    expect(readFixture()).not.toContain(headers['x-install-id']);
    expect(body.previousWeekIndex).toBeNull();
  });
});

test.each([
  ['onboarding', completeOnboarding],
  ['a restore', () => restoreContent({ runtime }, readFixture())],
  ['another erase', () => eraseAllData(runtime)],
])('the offer to retry an incomplete erase ends with %s', async (_name, replaceData) => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(phone.files, 'deleteTemporaryFiles').mockRejectedValueOnce(new Error('Access denied'));
  expect(await runtime.failures.attempt(() => eraseAllData(runtime))).toBe(false);

  await replaceData();

  expect(runtime.failures.store.getState().failure).toBeNull();
});
