import { QueryObserver } from '@tanstack/react-query';

import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { openTestDatabase } from '@/test/test-phone';

import { findProfile, insertProfile } from '../../database/repositories/profile';
import { profiles } from '../../database/schema/profile';
import { waterEntries } from '../../database/schema/water';
import { createQueryClient, createQueryMeta } from '../query-client';

const RESULT_DELAY_MS = 100;

let database;
let queryClient;
beforeEach(async () => {
  jest.useFakeTimers();
  database = await openTestDatabase();
  queryClient = createQueryClient(database);
});

/** Observes a profile query whose result arrives `RESULT_DELAY_MS` after its read. */
function observeProfile(tables = [profiles]) {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['profile'],
    meta: createQueryMeta(tables),
    async queryFn() {
      const profile = await database.read(findProfile);
      await new Promise((resolve) => setTimeout(resolve, RESULT_DELAY_MS));
      return profile;
    },
  });
  return { observer, unsubscribe: observer.subscribe(() => {}) };
}

function commitProfile() {
  return database.write((session) => insertProfile(session, SAMPLE_PROFILE));
}

function waitForFetches() {
  return jest.advanceTimersByTimeAsync(10 * RESULT_DELAY_MS);
}

test('a commit refetches a query that reads its table', async () => {
  const { observer } = observeProfile();
  await waitForFetches();

  await commitProfile();
  await waitForFetches();

  expect(observer.getCurrentResult().data).toEqual(SAMPLE_PROFILE);
});

test('a commit does not refetch a query of other tables', async () => {
  const { observer } = observeProfile([waterEntries]);
  await waitForFetches();

  await commitProfile();
  await waitForFetches();

  expect(observer.getCurrentResult().data).toBeNull();
});

test('a commit during the first fetch restarts that fetch', async () => {
  const { observer } = observeProfile();

  await commitProfile();
  await waitForFetches();

  expect(observer.getCurrentResult().data).toEqual(SAMPLE_PROFILE);
});

test('a commit during the fetch of an unobserved query leaves it stale', async () => {
  observeProfile().unsubscribe();
  await commitProfile();
  await waitForFetches();

  const { observer } = observeProfile();
  await waitForFetches();

  expect(observer.getCurrentResult().data).toEqual(SAMPLE_PROFILE);
});
