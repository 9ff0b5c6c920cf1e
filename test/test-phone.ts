import { randomUUID } from 'node:crypto';

import { DatabaseFaults } from '@/dev/database-faults';
import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { createSimulatedPhone, grantAllPermissions } from '@/dev/simulated/simulated-phone';
import { createPlanGenerator } from '@/lib/api/plan-generator';
import { Database } from '@/lib/database/database';
import { insertProfile } from '@/lib/database/repositories/profile';

import { createMemoryConnection } from './fakes/memory-connection';
import { MemoryFiles } from './fakes/memory-files';
import { MemoryStorage } from './fakes/memory-storage';
import { FakePlanServer } from './fakes/plan-server';

const BRITISH_LOCALE = {
  languageTag: 'en-GB',
  defaultUnits: 'metric',
  firstWeekday: 1,
  uses24HourClock: true,
};

export function openTestDatabase() {
  return Database.open(createMemoryConnection(globalThis.SQL));
}

/**
 * Creates a complete `Services` object of fakes around real SQLite, and sets Jest's fake clock
 * to `now`, a local time. With `profile: null` the phone is a fresh install; otherwise
 * onboarding is finished and every permission is granted.
 */
export async function createTestPhone({
  now = '2027-01-10T12:00',
  profile = {},
  locale = {},
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const planServer = new FakePlanServer();
  const phone = {
    ...createSimulatedPhone(randomUUID),
    connection: createMemoryConnection(globalThis.SQL),
    databaseFaults: new DatabaseFaults(),
    openDatabase: async () => phone.databaseFaults.wrapConnection(phone.connection),
    createId: randomUUID,
    appVersion: '1.0.0',
    locale: { ...BRITISH_LOCALE, ...locale },
    storage: new MemoryStorage(),
    planServer,
    planGenerator: createPlanGenerator({ baseUrl: 'http://localhost', fetch: planServer.fetch }),
    files: new MemoryFiles(),
    RouteMap: null,
    AdBanner: null,
    TimePicker: null,
  };
  if (profile) {
    grantAllPermissions(phone);
    await seedDatabase(phone, (session) =>
      insertProfile(session, { ...SAMPLE_PROFILE, ...profile }),
    );
  }
  return phone;
}

/** Writes to the phone's database before the app starts. */
export async function seedDatabase(phone, operation) {
  const database = await Database.open(phone.connection);
  await database.write(operation);
}

/** Stops `runtime` and discards whatever it had not committed, as a process kill does. */
export async function killRuntime(phone, runtime) {
  const image = phone.connection.exportImage();
  await runtime.stop();
  phone.connection = createMemoryConnection(globalThis.SQL, image);
}
