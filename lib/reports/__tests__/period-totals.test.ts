import fc from 'fast-check';

import { insertSampleHistory } from '@/dev/sample-data/history';
import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { computeSum } from '@/domain/arrays';
import { getPeriod } from '@/domain/reports/periods';
import { summarizeDays } from '@/domain/reports/summary';
import { insertProfile } from '@/lib/database/repositories/profile';
import { dailyActivity } from '@/lib/database/schema/activity';
import { waterEntries } from '@/lib/database/schema/water';
import { openTestDatabase } from '@/test/test-phone';
import { setTimeZone } from '@/test/time-zone';

import { readReport } from '../read-report';

const DAY_MS = 86_400_000;
const TODAY = '2028-11-20';
const DAY_COUNT = 340;
const FIELDS = {
  steps: 'steps',
  distance: 'distanceM',
  calories: 'kcal',
  activeMinutes: 'activeMin',
  water: 'ml',
};
/** A year end, a leap day, month ends, and the clock changes of the three time zones. */
const BOUNDARY_DATES = [
  ...['2027-12-31', '2028-01-01', '2028-02-29', '2028-03-01', '2028-04-30'],
  ...['2028-03-26', '2028-10-29', '2028-04-01', '2028-04-02', '2028-09-03', '2028-10-01'],
];

const dates = fc.oneof(
  fc.constantFrom(...BOUNDARY_DATES),
  fc
    .nat(DAY_COUNT - 1)
    .map((daysAgo) => new Date(Date.parse(TODAY) - daysAgo * DAY_MS).toISOString().slice(0, 10)),
);
const metrics = fc.constantFrom(...Object.keys(FIELDS));

/** Names the period of `date` by UTC arithmetic, independently of the code under test. */
function getPeriodKey(kind, date, firstWeekday) {
  if (kind !== 'week') return date.slice(0, { day: 10, month: 7, year: 4 }[kind]);
  const daysIntoWeek = (new Date(date).getUTCDay() - firstWeekday + 7) % 7;
  return Date.parse(date) - daysIntoWeek * DAY_MS;
}

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
describe.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])('in %s', (timeZone) => {
  let database;
  let dayRows;
  let waterRows;

  const read = (metric, period) =>
    database.read((session) => readReport(session, { metric, period, today: TODAY }));

  beforeAll(async () => {
    setTimeZone(timeZone);
    database = await openTestDatabase();
    await database.write(async (session) => {
      await insertProfile(session, SAMPLE_PROFILE);
      const nowMs = new Date(`${TODAY}T17:30`).getTime();
      await insertSampleHistory(session, { nowMs, dayCount: DAY_COUNT, profile: SAMPLE_PROFILE });
      dayRows = await session.select().from(dailyActivity);
      waterRows = await session.select().from(waterEntries);
    });
  });

  beforeEach(() => setTimeZone(timeZone));

  test('the total of a period is the sum of its days', async () => {
    const kinds = fc.constantFrom('day', 'week', 'month', 'year');

    await fc.assert(
      fc.asyncProperty(
        metrics,
        kinds,
        dates,
        fc.constantFrom(0, 1),
        async (metric, kind, date, firstWeekday) => {
          const periodKey = getPeriodKey(kind, date, firstWeekday);
          const expectedValues = (metric === 'water' ? waterRows : dayRows)
            .filter((row) => getPeriodKey(kind, row.date, firstWeekday) === periodKey)
            .map((row) => row[FIELDS[metric]]);

          const report = await read(metric, getPeriod(kind, date, firstWeekday));

          expect(summarizeDays(report.days, report).total).toBeCloseTo(
            computeSum(expectedValues),
            6,
          );
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });

  test('the hours of a day add up to its total', async () => {
    await fc.assert(
      fc.asyncProperty(metrics, dates, async (metric, date) => {
        const { hours, days } = await read(metric, getPeriod('day', date, 1));

        expect(computeSum(hours.map((hour) => hour.value))).toBeCloseTo(days[0].value, 6);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
