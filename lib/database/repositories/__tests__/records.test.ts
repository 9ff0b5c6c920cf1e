import fc from 'fast-check';

import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { createEmptyDay } from '@/domain/activity/day';
import { addDaysToKey, getLocalDayRange } from '@/domain/date-keys';
import { openTestDatabase } from '@/test/test-phone';

import { walks } from '../../schema/walks';
import { saveDay } from '../days';
import { findLifetimeTotals, getPersonalBests } from '../records';

const SUNDAY = 0;
const MONDAY = 1;

/** Stores one day for each step count, from Saturday 26 December 2026. Null stores no row. */
async function createDatabase(stepCounts) {
  const database = await openTestDatabase();
  await database.write(async (session) => {
    for (const [index, steps] of stepCounts.entries()) {
      const date = addDaysToKey('2026-12-26', index);
      const day = createEmptyDay({ date, ...getLocalDayRange(date) }, SAMPLE_PROFILE);
      if (steps !== null) await saveDay(session, { ...day, steps, distanceM: steps / 2 });
    }
  });
  return database;
}

async function readBests(stepCounts, firstWeekday = MONDAY) {
  const database = await createDatabase(stepCounts);
  return database.read((session) => getPersonalBests(session, firstWeekday));
}

test('days without steps set no record', async () => {
  expect(await readBests([0, 0])).toEqual({
    longestStreak: null,
    bestDay: null,
    bestWeek: null,
    longestWalk: null,
  });
});

test('the longest streak spans a year end and stops at a date without a row', async () => {
  const { longestStreak } = await readBests([8000, 8000, 7999, 8000, 8000, 8000, 8000, null, 8000]);

  expect(longestStreak).toEqual({ dayCount: 4, firstDate: '2026-12-29' });
});

test('the longest streak is the longest run of goal days', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(9000, 9000, 100, null)), async (stepCounts) => {
      const runs = stepCounts.map((steps) => (steps === 9000 ? 'x' : ' ')).join('');
      const expected = Math.max(...runs.split(' ').map((run) => run.length));

      expect((await readBests(stepCounts)).longestStreak?.dayCount ?? 0).toBe(expected);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('of two equal days, the earlier is the best day', async () => {
  expect((await readBests([100, 900, 900])).bestDay).toEqual({ date: '2026-12-27', steps: 900 });
});

test.each([
  [MONDAY, { firstDate: '2026-12-21', steps: 9000 }],
  [SUNDAY, { firstDate: '2026-12-27', steps: 8000 }],
])('the best week starts on weekday %d', async (firstWeekday, expected) => {
  expect((await readBests([4000, 5000, 3000], firstWeekday)).bestWeek).toEqual(expected);
});

test('the longest walk is a finished one', async () => {
  const database = await openTestDatabase();
  const walk = { startedAtMs: 0, endedAtMs: 1, type: 'walk', durationSec: 1, steps: 1, kcal: 1 };
  const body = { heightCm: 170, weightKg: 70 };
  await database.write((session) =>
    session.insert(walks).values(
      [
        { id: 'short', status: 'finished', distanceM: 1000 },
        { id: 'long', status: 'finished', distanceM: 5000 },
        { id: 'unfinished', status: 'recording', distanceM: 9000 },
      ].map((columns) => ({ ...walk, ...body, skippedSegmentIds: [], ...columns })),
    ),
  );

  const { longestWalk } = await database.read((session) => getPersonalBests(session, MONDAY));

  expect(longestWalk.id).toBe('long');
});

test('lifetime totals start at the first day with steps', async () => {
  const database = await createDatabase([0, 8000, 2000]);

  expect(await database.read(findLifetimeTotals)).toEqual({
    steps: 10_000,
    distanceM: 5000,
    goalDayCount: 1,
    firstDate: '2026-12-27',
  });
});

test('there are no lifetime totals before the first step', async () => {
  const database = await createDatabase([0]);

  expect(await database.read(findLifetimeTotals)).toBeNull();
});
