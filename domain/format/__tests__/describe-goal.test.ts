import { describeGoal } from '../describe-goal';
import { createFormatter } from '../formatter';

const LOCALE = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };
const BODY = { heightCm: 170, weightKg: 70, sex: 'female' };

test.each([
  ['stepGoal', 8000, 'metric', 'About 5.6 km, or 1 h 20 min on foot'],
  ['distanceGoalM', 5632, 'imperial', 'mi · about 8,000 steps'],
  ['calorieGoal', 320, 'metric', 'kcal · about 8,000 steps'],
  ['waterGoalMl', 2000, 'metric', 'ml · about 8 glasses'],
])('describes a %s of %d in %s units', (field, storedValue, units, expected) => {
  expect(describeGoal(field, storedValue, BODY, createFormatter(LOCALE, units))).toBe(expected);
});
