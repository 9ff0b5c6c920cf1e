import { buildSamplePlan } from '@/dev/sample-data/plans';
import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { openTestDatabase } from '@/test/test-phone';

import { recordSessionResult, unlinkSessionWalk } from '../../database/repositories/plan-progress';
import { findPlanByWeek, insertPlan, listPlanSummaries } from '../../database/repositories/plans';
import { insertProfile } from '../../database/repositories/profile';
import { insertWalk } from '../../database/repositories/walks';

const PLAN = buildSamplePlan({ dayStatuses: Array(6).fill('done') });
const LAST_DAY_ID = PLAN.days[6].id;
let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write((session) => insertProfile(session, SAMPLE_PROFILE));
  await database.write((session) => insertPlan(session, PLAN));
});

function walkLastDay(walkId, status) {
  const planDayId = LAST_DAY_ID;
  return database.write(async (session) => {
    await insertWalk(session, {
      id: walkId,
      type: 'session',
      planDayId,
      startedAtMs: 0,
      isMapOn: true,
    });
    await recordSessionResult(session, { planDayId, walkId, status });
  });
}

function unlinkWalk(walkId) {
  return database.write((session) => unlinkSessionWalk(session, walkId));
}

function insertWeek(weekIndex, overrides) {
  return database.write((session) =>
    insertPlan(session, buildSamplePlan({ weekIndex, ...overrides })),
  );
}

async function readProgress() {
  const plan = await database.read((session) => findPlanByWeek(session, 1));
  return { plan: plan.status, day: plan.days[6].status, walkId: plan.days[6].walkId };
}

test.each(['done', 'skipped'])('a last day that is %s completes the plan', async (status) => {
  await walkLastDay('walk', status);

  expect(await readProgress()).toEqual({ plan: 'completed', day: status, walkId: 'walk' });
});

test('unlinking returns the day to pending and the plan to active', async () => {
  await walkLastDay('walk', 'done');

  await unlinkWalk('walk');

  expect(await readProgress()).toEqual({ plan: 'active', day: 'pending', walkId: null });
});

test('unlinking archives the plan when a newer one exists', async () => {
  await walkLastDay('walk', 'done');
  await insertWeek(2);

  await unlinkWalk('walk');

  expect(await readProgress()).toEqual({ plan: 'archived', day: 'pending', walkId: null });
});

test('unlinking an older attempt keeps the later result', async () => {
  await walkLastDay('first', 'skipped');
  await walkLastDay('second', 'done');

  await unlinkWalk('first');

  expect(await readProgress()).toEqual({ plan: 'completed', day: 'done', walkId: 'second' });
});

test('a skipped attempt leaves a done day done', async () => {
  await walkLastDay('first', 'done');

  await walkLastDay('second', 'skipped');

  expect(await readProgress()).toEqual({ plan: 'completed', day: 'done', walkId: 'first' });
});

test('a session that outlasts its plan counts for that plan', async () => {
  await insertWeek(2);

  await walkLastDay('walk', 'done');

  expect(await readProgress()).toEqual({ plan: 'completed', day: 'done', walkId: 'walk' });
});

test('past plans are listed newest first, up to the limit, with their own done days', async () => {
  await insertWeek(2, { dayStatuses: ['done', 'skipped'] });
  await insertWeek(3, { dayStatuses: ['done', 'done', 'done'] });
  await insertWeek(4);

  const summaries = await database.read((session) =>
    listPlanSummaries(session, { beforeWeekIndex: 4, limit: 2 }),
  );

  expect(summaries).toMatchObject([
    { weekIndex: 3, doneDayCount: 3 },
    { weekIndex: 2, doneDayCount: 1 },
  ]);
});
