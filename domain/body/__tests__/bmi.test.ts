import { calculateBmi, getBmiCategory } from '../bmi';

test('rounds the BMI to 1 decimal', () => {
  expect(calculateBmi({ weightKg: 70, heightCm: 170 })).toBe(24.2);
});

test('rounds an exact half up', () => {
  expect(calculateBmi({ weightKg: 73.8, heightCm: 200 })).toBe(18.5);
});

test.each([
  [18.44, 'under'],
  [18.45, 'normal'],
  [24.94, 'normal'],
  [24.95, 'over'],
  [29.94, 'over'],
  [29.95, 'obese'],
])('categorizes %d by its rounded value as %s', (bmi, expected) => {
  expect(getBmiCategory(bmi)).toBe(expected);
});
