/** Expects `actual` to be within the fraction `tolerance` of `expected`. */
export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected * (1 - tolerance));
  expect(actual).toBeLessThanOrEqual(expected * (1 + tolerance));
}
