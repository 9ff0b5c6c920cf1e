import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { createEmptyDay } from '@/domain/activity/day';
import { getLocalDayRange } from '@/domain/date-keys';
import { openTestDatabase } from '@/test/test-phone';

import { saveDay } from '../../database/repositories/days';
import { insertProfile } from '../../database/repositories/profile';
import { upsertWaterEntry } from '../../database/repositories/water';
import { readWaterDay } from '../read-water-day';

test.each([
  ['a stored day has its own goal', '2027-01-08', 1800],
  ['a date without a row has the goal of the previous row', '2027-01-07', 1500],
  ['a date before the first row has the goal of that row', '2026-12-01', 1500],
  ['today has the goal of the profile', '2027-01-10', 2000],
])('%s', async (_title, queriedDate, expectedMl) => {
  const database = await openTestDatabase();
  await database.write(async (session) => {
    await insertProfile(session, SAMPLE_PROFILE);
    for (const [date, waterGoalMl] of Object.entries({ '2027-01-05': 1500, '2027-01-08': 1800 })) {
      const range = { date, ...getLocalDayRange(date) };
      await saveDay(session, createEmptyDay(range, { ...SAMPLE_PROFILE, waterGoalMl }));
    }
  });

  const { goalMl } = await database.read((session) => readWaterDay(session, queriedDate));

  expect(goalMl).toBe(expectedMl);
});

test('entries with the same time are listed with the latest insert first', async () => {
  const database = await openTestDatabase();
  await database.write(async (session) => {
    await insertProfile(session, SAMPLE_PROFILE);
    for (const id of ['b', 'c', 'a']) {
      await upsertWaterEntry(session, { id, atMs: 0, date: '2027-01-10', ml: 250 });
    }
  });

  const { entries } = await database.read((session) => readWaterDay(session, '2027-01-10'));

  expect(entries.map(({ id }) => id)).toEqual(['a', 'c', 'b']);
});
