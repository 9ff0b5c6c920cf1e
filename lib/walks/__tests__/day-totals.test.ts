import { setTimeZone } from '@/test/time-zone';

import { deleteWalk } from '../delete-walk';
import { createHarness } from './recorder-harness';

const RUN_LEG = { speedMps: 3, stepsPerMinute: 180 };

async function recordRun(harness) {
  await harness.startWalk({ type: 'run' });
  await harness.walk(200, RUN_LEG);
  return harness.finish();
}

test("a finished walk's steps are not measured again as passive steps", async () => {
  const harness = await createHarness();

  const walk = await recordRun(harness);

  const day = await harness.readDay();
  expect(day.steps).toBe(600);
  expect(day.distanceM).toBeCloseTo(walk.distanceM);
  expect(day.kcal).toBeCloseTo(walk.kcal);
});

test('deleting a walk returns its steps to the passive formulas', async () => {
  const harness = await createHarness();
  const walk = await recordRun(harness);

  await deleteWalk(harness.runtime.database, walk.id);

  const day = await harness.readDay();
  expect(day.distanceM).toBeCloseTo(600 * 0.7055);
  expect(day.kcal).toBeCloseTo(24);
});

test('deleting a walk removes its route points, intervals and steps', async () => {
  const harness = await createHarness();
  const walk = await recordRun(harness);

  await deleteWalk(harness.runtime.database, walk.id);

  for (const tableName of ['walks', 'route_points', 'walk_intervals', 'walk_steps']) {
    expect(await harness.countRows(tableName)).toBe(0);
  }
});

test('a walk across midnight is split between its days by active time', async () => {
  const harness = await createHarness({ now: '2027-01-10T23:55' });
  await harness.startWalk({ type: 'run' });
  await harness.walk(60, RUN_LEG);
  await harness.recorder.pauseWalk();
  await harness.wait(240);
  await harness.recorder.resumeWalk();
  await harness.walk(180, RUN_LEG);

  const { distanceM } = await harness.finish();

  expect((await harness.readDay('2027-01-10')).distanceM).toBeCloseTo(distanceM * 0.25);
  expect((await harness.readDay('2027-01-11')).distanceM).toBeCloseTo(distanceM * 0.75);
});

test('a walk during which the time zone moves to the next date counts once', async () => {
  const harness = await createHarness({ now: '2027-01-10T23:20' });
  await harness.startWalk({ isMapOn: false });
  await harness.setForeground(false);
  harness.walkWhileSuspended(10, 100);
  setTimeZone('Europe/Paris');
  await harness.setForeground(true);
  await harness.setForeground(false);
  harness.walkWhileSuspended(10, 100);
  await harness.setForeground(true);
  const walk = await harness.finish();

  const days = [await harness.readDay('2027-01-10'), await harness.readDay('2027-01-11')];

  expect(days[0].steps + days[1].steps).toBe(2000);
  expect(days[0].distanceM + days[1].distanceM).toBeCloseTo(walk.distanceM);
  expect(days.map((day) => day.activeMin)).toEqual([11, 9]);
});
