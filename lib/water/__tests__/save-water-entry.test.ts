import { deleteWaterEntry, getWaterTotalMl } from '@/lib/database/repositories/water';
import { startRuntime } from '@/lib/runtime/runtime';
import { createTestPhone } from '@/test/test-phone';

import { saveWaterEntry } from '../save-water-entry';

const TODAY = '2027-01-10';
let runtime;

beforeEach(async () => {
  runtime = await startRuntime(await createTestPhone());
});

afterEach(() => runtime.stop());

async function saveEntry(id, ml, date = TODAY) {
  const { shouldCelebrate } = await saveWaterEntry(runtime, { id, ml, date, atMs: Date.now() });
  return shouldCelebrate;
}

test('saving the same entry twice counts it once', async () => {
  await saveEntry('first', 250);
  await saveEntry('first', 250);

  expect(await runtime.database.read((session) => getWaterTotalMl(session, TODAY))).toBe(250);
});

test('of concurrent entries, only the one that reaches the goal celebrates', async () => {
  const results = await Promise.all(['a', 'b', 'c'].map((id) => saveEntry(id, 1000)));

  expect(results).toEqual([false, true, false]);
});

test('reaching the goal a second time on one day does not celebrate', async () => {
  await saveEntry('first', 2000);
  await runtime.database.write((session) => deleteWaterEntry(session, 'first'));

  expect(await saveEntry('second', 2000)).toBe(false);
});

test('the next day celebrates again', async () => {
  await saveEntry('first', 2000);
  await jest.advanceTimersByTimeAsync(13 * 3_600_000);

  expect(await saveEntry('second', 2000, '2027-01-11')).toBe(true);
});

test('reaching the goal of an earlier day does not celebrate', async () => {
  expect(await saveEntry('first', 2000, '2027-01-09')).toBe(false);
});
