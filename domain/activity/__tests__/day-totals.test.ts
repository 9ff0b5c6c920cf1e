import fc from 'fast-check';

import { INPUT_LIMITS } from '../../input/limits';
import { computeDayTotals } from '../day-totals';
import { computeDefaultGoals } from '../default-goals';

const BODY = { heightCm: 170, weightKg: 70 };
const WALKS = { steps: 3000, distanceM: 2500, kcal: 122.5, durationSec: 1800 };

test('4,000 passive steps give 2,822 m, 160 kcal and 40 minutes', () => {
  expect(computeDayTotals(4000, BODY)).toEqual({
    steps: 4000,
    distanceM: expect.closeTo(2822),
    kcal: 160,
    activeMin: 40,
  });
});

test('only the steps outside recorded walks are estimated', () => {
  expect(computeDayTotals(4000, BODY, WALKS)).toEqual({
    steps: 4000,
    distanceM: expect.closeTo(2500 + 705.5),
    kcal: 122.5 + 40,
    activeMin: 30 + 10,
  });
});

test('a day whose count lags behind its walks keeps their totals', () => {
  expect(computeDayTotals(0, BODY, WALKS)).toMatchObject({ distanceM: 2500, activeMin: 30 });
});

test('a goal of 8,000 steps defaults to 5.6 km and 320 kcal', () => {
  expect(computeDefaultGoals(8000, BODY)).toEqual({ distanceGoalM: 5600, calorieGoal: 320 });
});

test('default goals are within the input limits', () => {
  const body = fc.record({
    heightCm: fc.integer(INPUT_LIMITS.heightCm),
    weightKg: fc.integer(INPUT_LIMITS.weightKg),
  });
  fc.assert(
    fc.property(fc.integer(INPUT_LIMITS.stepGoal), body, (stepGoal, measurements) => {
      for (const [key, goal] of Object.entries(computeDefaultGoals(stepGoal, measurements))) {
        expect(goal).toBeGreaterThanOrEqual(INPUT_LIMITS[key].min);
        expect(goal).toBeLessThanOrEqual(INPUT_LIMITS[key].max);
      }
    }),
  );
});
