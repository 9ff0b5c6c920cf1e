import fc from 'fast-check';

import { SAMPLE_PROFILE } from '@/dev/sample-data/profile';
import { UNIT_SYSTEMS } from '@/domain/locale';
import { toDisplayValue } from '@/domain/units/conversions';

import { getAdjacentGoal, GOAL_FIELDS, hasDerivedGoals } from '../goal-fields';
import { INPUT_LIMITS } from '../limits';

describe('getAdjacentGoal', () => {
  test.each([
    [8000, 1, 8500],
    [8000, -1, 7500],
    [8250, 1, 8500],
    [8250, -1, 8000],
  ])('moves %d steps in direction %d to %d', (stepGoal, direction, expected) => {
    expect(getAdjacentGoal('stepGoal', stepGoal, direction, 'metric')).toBe(expected);
  });

  test('moves 2,000 ml down to 64 fl oz', () => {
    const goalMl = getAdjacentGoal('waterGoalMl', 2000, -1, 'imperial');

    expect(toDisplayValue('water', goalMl, 'imperial')).toBe(64);
  });

  test('stays within the limits', () => {
    const fields = fc.constantFrom(...GOAL_FIELDS);
    const units = fc.constantFrom(...UNIT_SYSTEMS);
    const directions = fc.constantFrom(1, -1);

    fc.assert(
      fc.property(fields, fc.nat(200_000), directions, units, (field, ...parameters) => {
        const goal = getAdjacentGoal(field, ...parameters);
        return goal >= INPUT_LIMITS[field].min && goal <= INPUT_LIMITS[field].max;
      }),
      { seed: 1 },
    );
  });
});

describe('hasDerivedGoals', () => {
  test.each([
    [{}, true],
    [{ weightKg: 68 }, true],
    [{ distanceGoalM: 7000 }, false],
    [{ calorieGoal: 400 }, false],
  ])('for the default goals with %o is %s', (changes, expected) => {
    expect(hasDerivedGoals({ ...SAMPLE_PROFILE, ...changes })).toBe(expected);
  });
});
