import Papa from 'papaparse';

import { computeSum } from '@/domain/arrays';
import { getPeriod } from '@/domain/reports/periods';
import { toDisplayValue } from '@/domain/units/conversions';
import { backUpToText, restoreContent } from '@/test/backup-helpers';
import { readAllRows } from '@/test/database-rows';
import { createTestPhone } from '@/test/test-phone';
import { setTimeZone } from '@/test/time-zone';

import { findPlanByWeek } from '../../database/repositories/plans';
import { getProfile } from '../../database/repositories/profile';
import { findLifetimeTotals, getPersonalBests } from '../../database/repositories/records';
import { getCurrentStreak } from '../../database/repositories/streaks';
import { eraseAllData } from '../../erase/erase-all-data';
import { shareCsv } from '../../export/share-csv';
import { readReport } from '../../reports/read-report';
import { takeSnapshot } from '../../widget/take-snapshot';
import { startRuntime } from '../runtime';
import { DATES, FINAL_TIME_ZONE, flushTasks, simulateTwoWeeks } from './simulate-two-weeks';

const TODAY = DATES.at(-1);
const MONDAY = 1;

let app;
beforeAll(async () => {
  app = await simulateTwoWeeks();
});
beforeEach(() => setTimeZone(FINAL_TIME_ZONE));
afterAll(() => app.runtime.stop());

function readDatabase(operation) {
  return app.runtime.database.read(operation);
}

function readPeriod(metric, kind, date = TODAY) {
  const period = getPeriod(kind, date, MONDAY);
  return readDatabase((session) => readReport(session, { metric, period, today: TODAY }));
}

/** Returns the Month report's value for each of `DATES`. */
async function readDayValues(metric) {
  const { days } = await readPeriod(metric, 'month');
  return days.filter(({ date }) => DATES.includes(date)).map(({ value }) => value);
}

async function readCsv(kind, { phone, runtime } = app) {
  await shareCsv(runtime, kind);
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return Papa.parse(phone.files.sharedFiles.at(-1).text, options).data;
}

function listExpected(key) {
  return DATES.map((date) => app.expectedByDate[date][key]);
}

function sumValues(items) {
  return computeSum(items.map(({ value }) => value));
}

function toImperial(metric, storedValue) {
  return toDisplayValue(metric, storedValue, 'imperial');
}

test('Reports has every step and drink on its own date', async () => {
  const waterFlOz = (await readDayValues('water')).map((ml) => toImperial('water', ml));

  expect(await readDayValues('steps')).toEqual(listExpected('steps'));
  expect(waterFlOz).toEqual(listExpected('waterFlOz').map((flOz) => expect.closeTo(flOz)));
});

test.each(['steps', 'distance', 'calories', 'activeMinutes', 'water'])(
  'the hours of each day add up to its %s',
  async (metric) => {
    for (const date of DATES) {
      const { days, hours } = await readPeriod(metric, 'day', date);
      expect([date, sumValues(hours)]).toEqual([date, expect.closeTo(days[0].value)]);
    }
  },
);

test("Home and the widget have the Day report's figures", async () => {
  const [steps, distanceM, kcal] = await Promise.all(
    ['steps', 'distance', 'calories'].map(async (metric) => (await readDayValues(metric)).at(-1)),
  );
  const expected = { date: TODAY, steps, distanceM, kcal };

  expect(app.runtime.stepTracker.store.getState().today).toMatchObject(expected);
  expect(
    await readDatabase((session) => takeSnapshot(session, app.phone.clock.now())),
  ).toMatchObject(expected);
});

test("the lifetime totals are the Year report's", async () => {
  expect(await readDatabase(findLifetimeTotals)).toMatchObject({
    firstDate: DATES[0],
    steps: sumValues((await readPeriod('steps', 'year')).days),
    distanceM: expect.closeTo(sumValues((await readPeriod('distance', 'year')).days)),
  });
});

test('the personal bests agree with Reports and the walks CSV', async () => {
  const weeks = await Promise.all(
    [DATES[0], TODAY].map((date) => readPeriod('steps', 'week', date)),
  );
  const walkDistancesMi = (await readCsv('walks')).map((walk) => walk['Distance (mi)']);

  const { bestDay, bestWeek, longestWalk } = await readDatabase((session) =>
    getPersonalBests(session, MONDAY),
  );

  expect(bestDay.steps).toBe(Math.max(...listExpected('steps')));
  expect(bestWeek.steps).toBe(Math.max(...weeks.map(({ days }) => sumValues(days))));
  expect(toImperial('distance', longestWalk.distanceM)).toBe(Math.max(...walkDistancesMi));
});

test('the streak counts the last days that met their own goal in the days CSV', async () => {
  const days = await readCsv('days');
  const lastMissIndex = days.findLastIndex((day) => day.Steps < day['Step goal']);

  expect(days.map((day) => day['Step goal'])).toEqual([
    ...Array(9).fill(8000),
    ...Array(5).fill(9000),
  ]);
  expect(await readDatabase((session) => getCurrentStreak(session, TODAY))).toBe(
    days.length - 1 - lastMissIndex,
  );
});

test.each([
  ['Steps', 'steps'],
  ['Distance (mi)', 'distance'],
  ['Calories (kcal)', 'calories'],
  ['Active time (min)', 'activeMinutes'],
])('the CSV column "%s" has the values of Reports', async (title, metric) => {
  const expected = (await readDayValues(metric)).map((value) => toImperial(metric, value));

  expect((await readCsv('days')).map((day) => day[title])).toEqual(expected);
});

test('the water and weight CSV files have the values that were typed', async () => {
  const amountsFlOz = (await readCsv('water')).map((entry) => entry['Amount (fl oz)']);
  const weightsLb = (await readCsv('weight')).map((entry) => entry['Weight (lb)']);

  expect(computeSum(amountsFlOz)).toBeCloseTo(computeSum(listExpected('waterFlOz')));
  expect(weightsLb).toEqual([165, 163.4, 162.1]);
});

test('the second plan follows from the first and costs the video credit', async () => {
  const [first, second] = await readDatabase(async (session) => [
    await findPlanByWeek(session, 1),
    await findPlanByWeek(session, 2),
  ]);

  expect(first.status).toBe('completed');
  expect(app.phone.planServer.requests[1].body.completionRate).toBe(6 / 7);
  expect(second).toMatchObject({ status: 'active', unlockedBy: 'video', previousDoneDayCount: 6 });
  expect(app.runtime.purchases.store.getState().planCredits).toBe(0);
});

test('backup, erase and restore return the same rows', async () => {
  const expected = await readAllRows(app.phone);
  const text = await backUpToText(app);

  await eraseAllData(app.runtime);
  await restoreContent(app, text);
  await flushTasks();

  expect(await readAllRows(app.phone)).toEqual(expected);
});

describe('a new phone in another time zone and locale', () => {
  let newApp;
  beforeAll(async () => {
    const text = await backUpToText(app);
    setTimeZone('Asia/Kolkata');
    const locale = { languageTag: 'hi-IN', firstWeekday: 0 };
    const phone = await createTestPhone({ now: '2027-03-23T09:00', profile: null, locale });
    newApp = { phone, runtime: await startRuntime(phone) };
    await restoreContent(newApp, text);
    await flushTasks();
  });
  afterAll(() => newApp.runtime.stop());

  test('keeps every restored day and opens its own today', async () => {
    const days = await readCsv('days', newApp);

    expect(days.slice(0, -1)).toEqual(await readCsv('days'));
    expect(days.at(-1)).toMatchObject({ Date: '2027-03-23', Steps: 0, 'Step goal': 9000 });
  });

  test("records its own permissions instead of the old phone's", async () => {
    expect(await newApp.runtime.database.read(getProfile)).toMatchObject({
      motionPermission: 'unknown',
      healthPermission: 'unknown',
      notificationPermission: 'unknown',
    });
    expect(await newApp.phone.reminders.listPendingIds()).toEqual([]);
  });

  test("requests the next plan with the old phone's install id", async () => {
    await newApp.runtime.purchases.watchVideo();
    await newApp.runtime.planCreator.createPlan({ goal: 'fitness', level: 3 });

    const [{ headers, body }] = newApp.phone.planServer.requests;
    expect(headers['x-install-id']).toBe(app.phone.planServer.requests[0].headers['x-install-id']);
    expect(body.previousWeekIndex).toBe(2);
  });
});
