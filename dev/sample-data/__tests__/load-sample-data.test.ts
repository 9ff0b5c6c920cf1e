import { listDays } from '@/lib/database/repositories/days';
import { listHourlySteps } from '@/lib/database/repositories/hourly-steps';
import { planDays } from '@/lib/database/schema/plans';
import { walks } from '@/lib/database/schema/walks';
import { startRuntime } from '@/lib/runtime/runtime';
import { readSegmentResults } from '@/lib/sessions/read-segment-results';
import { createTestPhone } from '@/test/test-phone';

import { loadSampleData } from '../load-sample-data';

let database;

beforeAll(async () => {
  const runtime = await startRuntime(await createTestPhone({ now: '2027-01-10T17:30' }));
  await loadSampleData(runtime, { dayCount: 14 });
  await runtime.stop();
  ({ database } = runtime);
});

test('the walks leave the step totals of the last week unchanged', async () => {
  const days = await database.read((session) => listDays(session, '2027-01-04', '2027-01-10'));

  expect(days.map((day) => day.steps)).toEqual([5120, 8410, 9260, 8190, 11_020, 8730, 6240]);
});

test('exactly the plan days that are not pending have a session walk', async () => {
  const days = await database.read((session) => session.select().from(planDays));

  expect(days.filter((day) => day.status === 'done')).toHaveLength(8);
  for (const day of days) expect(day.walkId === null).toBe(day.status === 'pending');
});

test('a session follows the target paces of its plan day', async () => {
  const results = await database.read((session) => readSegmentResults(session, 'sample-session-3'));

  expect(results.map((result) => result.verdict)).toEqual(['onPace', 'onPace', 'onPace']);
});

test('the hour of a session holds its steps', async () => {
  const storedWalks = await database.read((session) => session.select().from(walks));
  const walk = storedWalks.find(({ id }) => id === 'sample-session-3');

  const hours = await database.read((session) => listHourlySteps(session, '2027-01-07'));

  expect(hours.findLast((hour) => hour.startMs <= walk.startedAtMs).steps).toBeGreaterThan(
    walk.steps,
  );
});
