import { suggestLevel } from '../suggest-level';

test.each([
  [4999, 1],
  [5000, 2],
  [7500, 3],
  [10_000, 4],
  [12_500, 5],
])('an average of %i steps suggests level %i', (steps, expectedLevel) => {
  expect(suggestLevel([steps, steps, steps]).level).toBe(expectedLevel);
});

test('days without steps do not lower the average', () => {
  expect(suggestLevel([0, 7000, 0, 8000, 9000])).toEqual({ level: 3, averageSteps: 8000 });
});

test('two recorded days give no suggestion', () => {
  expect(suggestLevel([9000, 0, 9000])).toBeNull();
});
