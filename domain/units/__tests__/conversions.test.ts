import fc from 'fast-check';

import {
  isGoalMet,
  listQuickAddAmountsMl,
  toDisplayPace,
  toDisplayValue,
  toFeetAndInches,
  toStoredValue,
} from '../conversions';
import { roundToDigits } from '../rounding';

test.each([
  ['distance', 5000, 'imperial', 3.11],
  ['distance', 2822, 'metric', 2.82],
  ['weight', 70, 'imperial', 154.3],
  ['water', 500, 'imperial', 16.9],
  ['water', 236.588, 'metric', 237],
  ['calories', 159.5, 'metric', 160],
])('shows %s %d in %s units as %d', (metric, storedValue, units, expected) => {
  expect(toDisplayValue(metric, storedValue, units)).toBe(expected);
});

test('rounds a half that binary floating point stores too low', () => {
  expect(roundToDigits(1.005, 2)).toBe(1.01);
});

test('never rounds to negative zero', () => {
  expect(roundToDigits(-0.01, 1)).toBe(0);
});

test('converts a pace to seconds per mile', () => {
  expect(toDisplayPace(600, 'imperial')).toBeCloseTo(965.6064);
});

test('carries inches that round to 12 into feet', () => {
  expect(toFeetAndInches(182.85)).toEqual({ feet: 6, inches: 0 });
});

test.each([
  ['metric', [250, 500]],
  ['imperial', [8, 16]],
])('offers round quick-add amounts in %s units', (units, expected) => {
  expect(listQuickAddAmountsMl(units).map((ml) => toDisplayValue('water', ml, units))).toEqual(
    expected,
  );
});

test('field case 19: four 16 fl oz drinks meet a 64 fl oz goal', () => {
  const [, drinkMl] = listQuickAddAmountsMl('imperial');
  const goalMl = toStoredValue('water', 64, 'imperial');
  expect(isGoalMet('water', drinkMl + drinkMl + drinkMl + drinkMl, goalMl, 'imperial')).toBe(true);
});

test.each([
  ['distance', 5595, 5600, true],
  ['distance', 5594, 5600, false],
  ['steps', 8000, 8000, true],
  ['steps', 7999, 8000, false],
])('compares %s %d with the goal %d at display precision', (metric, value, goal, expected) => {
  expect(isGoalMet(metric, value, goal, 'metric')).toBe(expected);
});

test('a total of fluid ounce entries does not drift', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 1014 }), { maxLength: 300, size: 'max' }),
      (entryTenths) => {
        const totalMl = entryTenths.reduce(
          (sum, tenths) => sum + toStoredValue('water', tenths / 10, 'imperial'),
          0,
        );
        const totalTenths = entryTenths.reduce((sum, tenths) => sum + tenths, 0);
        expect(toDisplayValue('water', totalMl, 'imperial')).toBe(totalTenths / 10);
      },
    ),
  );
});
