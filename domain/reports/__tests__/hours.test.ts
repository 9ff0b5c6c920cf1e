import fc from 'fast-check';

import { computeDayTotals } from '@/domain/activity/day-totals';
import { computeSum } from '@/domain/arrays';
import { getLocalDayRange } from '@/domain/date-keys';
import { HOUR_MS } from '@/domain/time';
import { setTimeZone } from '@/test/time-zone';

import { distributeDayTotal, listClockHours, sumByHour } from '../hours';

const BODY = { heightCm: 170, weightKg: 70 };
const NO_WALKS = { steps: 0, distanceM: 0, kcal: 0, durationSec: 0 };

const createHours = (parts) =>
  parts.map((part, index) => ({
    startMs: index * HOUR_MS,
    endMs: (index + 1) * HOUR_MS,
    walks: NO_WALKS,
    ...part,
  }));
const getValues = (hours) => hours.map((hour) => hour.value);
const getClockHours = (date) => listClockHours(date, sumByHour(getLocalDayRange(date), []));

describe('clock hours', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  test('the day on which clocks go forward has 23 hours', () => {
    const hours = getClockHours('2027-03-28');

    expect([hours.length, ...hours.slice(0, 3)]).toEqual([23, 0, 2, 3]);
  });

  test('the day on which clocks go back has 25 hours', () => {
    const hours = getClockHours('2027-10-31');

    expect([hours.length, ...hours.slice(0, 4)]).toEqual([25, 0, 1, 1, 2]);
  });

  test('a day recorded in another time zone still starts at midnight', () => {
    const hours = sumByHour(getLocalDayRange('2027-01-10'), []);

    setTimeZone('Asia/Tokyo');

    expect(listClockHours('2027-01-10', hours).slice(0, 2)).toEqual([0, 1]);
  });
});

test('sumByHour moves a sample outside the day to the nearest hour', () => {
  const samples = [
    { atMs: -1, value: 250 },
    { atMs: 5 * HOUR_MS, value: 500 },
  ];

  expect(getValues(sumByHour({ startMs: 0, endMs: 3 * HOUR_MS }, samples))).toEqual([250, 0, 500]);
});

describe('distributeDayTotal', () => {
  test('keeps a walk in its own hour and spreads the rest over the other steps', () => {
    const walks = { steps: 3000, distanceM: 4000, kcal: 300, durationSec: 1800 };
    const hours = createHours([{ steps: 1000 }, { steps: 3000, walks }, { steps: 500 }]);

    const result = distributeDayTotal('calories', computeDayTotals(4500, BODY, walks), hours);

    expect(getValues(result)).toEqual([40, 300, 20]);
  });

  test('shows a walk that has no steps', () => {
    const walks = { ...NO_WALKS, distanceM: 2000, durationSec: 1200 };
    const hours = createHours([{ steps: 0 }, { steps: 0, walks }]);

    const result = distributeDayTotal('activeMinutes', computeDayTotals(0, BODY, walks), hours);

    expect(getValues(result)).toEqual([0, 20]);
  });

  test.each([
    ['distance', 'distanceM'],
    ['calories', 'kcal'],
    ['activeMinutes', 'activeMin'],
  ])('the hours of %s add up to the stored total', (metric, field) => {
    const amount = fc.integer({ min: 1, max: 3600 });
    const walkTotals = fc.record({
      steps: fc.nat(6000),
      distanceM: amount,
      kcal: amount,
      durationSec: amount,
    });
    const hourPart = fc.record({
      steps: fc.nat(6000),
      walks: fc.oneof(fc.constant(NO_WALKS), walkTotals),
    });

    fc.assert(
      fc.property(fc.array(hourPart, { minLength: 23, maxLength: 25 }), (parts) => {
        const sumWalks = (key) => [key, computeSum(parts.map((part) => part.walks[key]))];
        const walks = Object.fromEntries(Object.keys(NO_WALKS).map(sumWalks));
        const day = computeDayTotals(computeSum(parts.map((part) => part.steps)), BODY, walks);

        const values = getValues(distributeDayTotal(metric, day, createHours(parts)));

        expect(computeSum(values)).toBeCloseTo(day[field], 6);
      }),
      { seed: 1 },
    );
  });
});
