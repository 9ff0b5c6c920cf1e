import fc from 'fast-check';

import { addDaysToKey } from '@/domain/date-keys';

import { calculateWeightTrend } from '../weight-trend';

const createWeight = (dayIndex, kg) => ({ date: addDaysToKey('2020-01-01', dayIndex), kg });

test('one weight has no trend', () => {
  expect(calculateWeightTrend([createWeight(0, 70)])).toEqual([]);
});

test('a steady change is its own trend, whatever the intervals', () => {
  const dayIndexes = fc.uniqueArray(fc.nat(3650), { minLength: 2, maxLength: 30 });

  fc.assert(
    fc.property(dayIndexes, (indexes) => {
      const weights = indexes
        .sort((a, b) => a - b)
        .map((index) => createWeight(index, 90 - index / 200));

      const trend = calculateWeightTrend(weights);

      weights.forEach(({ kg }, index) => expect(trend[index].kg).toBeCloseTo(kg, 2));
    }),
    { seed: 1 },
  );
});

test('daily fluctuation is smoothed', () => {
  const weights = Array.from({ length: 30 }, (_, index) =>
    createWeight(index, index % 2 ? 71 : 69),
  );

  const deviations = calculateWeightTrend(weights).map(({ kg }) => Math.abs(kg - 70));

  expect(Math.max(...deviations)).toBeLessThan(0.3);
});

test('ten years of daily weights give a short trend that reaches the last date', () => {
  const weights = Array.from({ length: 3650 }, (_, index) => createWeight(index, 70));

  const trend = calculateWeightTrend(weights);

  expect(trend.length).toBeLessThanOrEqual(61);
  expect(trend.at(-1).date).toBe(weights.at(-1).date);
});
