import { insertFinishedWalk } from '@/dev/sample-data/finished-walk';
import { insertSampleHistory } from '@/dev/sample-data/history';
import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { createEmptyDay } from '@/domain/activity/day';
import { getLocalDayRange } from '@/domain/date-keys';
import { getPeriod } from '@/domain/reports/periods';
import { saveDay } from '@/lib/database/repositories/days';
import { insertProfile } from '@/lib/database/repositories/profile';
import { recalculateDays } from '@/lib/steps/recalculate-days';
import { openTestDatabase } from '@/test/test-phone';

import { readReport } from '../read-report';

const TODAY = '2027-01-10';
let database;

const read = (metric, kind, date = TODAY) =>
  database.read((session) =>
    readReport(session, { metric, period: getPeriod(kind, date, 1), today: TODAY }),
  );

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write(async (session) => {
    await insertProfile(session, SAMPLE_PROFILE);
    const nowMs = new Date(`${TODAY}T17:30`).getTime();
    await insertSampleHistory(session, { nowMs, dayCount: 8, profile: SAMPLE_PROFILE });
  });
});

test('a walk that crosses an hour is split between its two hours', async () => {
  const range = {
    startMs: new Date(`${TODAY}T02:40`).getTime(),
    endMs: new Date(`${TODAY}T03:10`).getTime(),
  };
  const record = { fixes: [], activeIntervals: [{ ...range, isMapOn: false }], stepIntervals: [] };
  await database.write(async (session) => {
    await insertFinishedWalk(session, { id: 'walk', type: 'walk', record });
    await recalculateDays(session, range);
  });

  const { hours } = await read('activeMinutes', 'day');

  expect(hours.slice(1, 5).map((hour) => Math.round(hour.value))).toEqual([0, 20, 10, 0]);
});

test('each drink is in the hour in which it was logged', async () => {
  const { hours } = await read('water', 'day');

  expect([hours[7].value, hours[10].value, hours[13].value]).toEqual([500, 250, 500]);
});

test('an empty stored day is not the first record', async () => {
  const range = { date: '2026-12-01', ...getLocalDayRange('2026-12-01') };
  await database.write((session) => saveDay(session, createEmptyDay(range, SAMPLE_PROFILE)));

  expect((await read('steps', 'week')).firstRecordDate).toBe('2027-01-03');
});

test('the weight of a day is compared with the last earlier weight', async () => {
  expect((await read('weight', 'day')).previousWeights).toMatchObject([
    { date: '2027-01-03', kg: 70.6 },
  ]);
});
