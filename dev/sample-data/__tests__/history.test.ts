import { computeSum } from '@/domain/arrays';
import { listDays } from '@/lib/database/repositories/days';
import { listHourlySteps } from '@/lib/database/repositories/hourly-steps';
import { getWaterTotalMl } from '@/lib/database/repositories/water';
import { openTestDatabase } from '@/test/test-phone';

import { insertSampleHistory } from '../history';
import { SAMPLE_PROFILE } from '../profile';

async function loadHistory(...dayCounts) {
  const database = await openTestDatabase();
  const nowMs = new Date('2027-01-10T17:30').getTime();
  for (const dayCount of dayCounts) {
    await database.write((session) =>
      insertSampleHistory(session, { nowMs, dayCount, profile: SAMPLE_PROFILE }),
    );
  }
  return database;
}

test('the history ends with a five-day streak and an unfinished day', async () => {
  const database = await loadHistory(400);

  const days = await database.read((session) => listDays(session, '2027-01-04', '2027-01-10'));

  expect(days.map((day) => day.steps)).toEqual([5120, 8410, 9260, 8190, 11_020, 8730, 6240]);
});

test('the hours of a day add up to its steps', async () => {
  const database = await loadHistory(7);

  const hours = await database.read((session) => listHourlySteps(session, '2027-01-08'));

  expect(computeSum(hours.map((hour) => hour.steps))).toBe(11_020);
});

test('loading over existing rows replaces them', async () => {
  const database = await loadHistory(3, 30);

  expect(await database.read((session) => getWaterTotalMl(session, '2027-01-10'))).toBe(1250);
});
