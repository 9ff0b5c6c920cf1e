import { averageByMonth, calculatePreviousAverage, listGoalDates, summarizeDays } from '../summary';
import { summarizeWeights } from '../weight-summary';

const createDays = (valuesByDate, goal = 8000) =>
  Object.entries(valuesByDate).map(([date, value]) => ({ date, value, goal }));

const createHour = (start, value) => {
  const startMs = new Date(start).getTime();
  return { startMs, endMs: startMs + 3_600_000, value };
};

describe('summarizeDays', () => {
  const days = createDays({
    '2027-01-04': 0,
    '2027-01-05': 600,
    '2027-01-06': 0,
    '2027-01-07': 300,
    '2027-01-08': 0,
  });

  test('omits days before the first record and future days, and counts an empty day between', () => {
    const summary = summarizeDays(days, { firstRecordDate: '2027-01-05', today: '2027-01-07' });

    expect(summary).toEqual({ count: 3, total: 900, average: 300, best: 600 });
  });

  test('returns null for a period before the first record', () => {
    expect(summarizeDays(days, { firstRecordDate: '2027-02-01', today: '2027-02-07' })).toBeNull();
  });
});

describe('listGoalDates', () => {
  test('judges each day against its own goal', () => {
    const days = [
      { date: '2027-01-04', value: 6000, goal: 5000 },
      { date: '2027-01-05', value: 7000, goal: 8000 },
    ];

    expect(listGoalDates({ metric: 'steps', days }, 'metric')).toEqual(['2027-01-04']);
  });

  test('compares at display precision', () => {
    const days = createDays({ '2027-01-04': 5596 }, 5600);

    expect(listGoalDates({ metric: 'distance', days }, 'metric')).toEqual(['2027-01-04']);
  });

  test('finds none for a metric without a goal', () => {
    const days = createDays({ '2027-01-04': 90 }, null);

    expect(listGoalDates({ metric: 'activeMinutes', days }, 'metric')).toEqual([]);
  });
});

test('averageByMonth averages only the counted days of each month', () => {
  const days = createDays({
    '2027-01-30': 0,
    '2027-01-31': 900,
    '2027-02-01': 400,
    '2027-02-02': 0,
    '2027-03-01': 0,
  });

  const months = averageByMonth({ days, firstRecordDate: '2027-01-31', today: '2027-02-01' });

  expect(months).toEqual(createDays({ '2027-01-01': 900, '2027-02-01': 400, '2027-03-01': 0 }));
});

describe('calculatePreviousAverage', () => {
  const report = {
    today: '2027-01-05',
    firstRecordDate: '2026-01-01',
    previousDays: createDays({ '2026-12-28': 5000, '2026-12-29': 7000 }),
    previousHours: [
      createHour('2026-12-29T08:00', 500),
      createHour('2026-12-29T09:00', 1000),
      createHour('2026-12-29T18:00', 5500),
    ],
  };
  const nowMs = new Date('2027-01-05T09:30').getTime();

  test('counts the day that matches today up to the same clock time', () => {
    expect(calculatePreviousAverage(report, nowMs)).toBe((5000 + 500 + 500) / 2);
  });

  test('counts whole days for a finished period', () => {
    expect(calculatePreviousAverage({ ...report, previousHours: [] }, nowMs)).toBe(6000);
  });

  test('returns null when the comparison range precedes the first record', () => {
    expect(
      calculatePreviousAverage({ ...report, firstRecordDate: '2027-01-04' }, nowMs),
    ).toBeNull();
  });
});

test('weights are averaged, never summed', () => {
  const weights = [
    { date: '2027-01-04', kg: 71 },
    { date: '2027-01-10', kg: 70 },
  ];

  expect(summarizeWeights(weights)).toEqual({ averageKg: 70.5, lowestKg: 70, highestKg: 71 });
});
