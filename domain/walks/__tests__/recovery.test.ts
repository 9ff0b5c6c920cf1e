import { findUnrecordedPeriod } from '../recovery';

function findPeriod(stepsByMinute) {
  const history = stepsByMinute.map((steps, minute) => ({
    startMs: minute * 60_000,
    endMs: (minute + 1) * 60_000,
    steps,
  }));
  const period = findUnrecordedPeriod(0, history);
  return period && { durationSec: period.endMs / 1000, steps: period.steps };
}

test('a wait of three minutes does not end the stepping', () => {
  expect(findPeriod([110, 0, 5, 0, 110])).toEqual({ durationSec: 300, steps: 225 });
});

test('stepping after a longer break is not included', () => {
  expect(findPeriod([110, 0, 0, 0, 0, 110])).toEqual({ durationSec: 60, steps: 110 });
});

test('the idle part of the last minute is not included', () => {
  expect(findPeriod([110, 50])).toEqual({ durationSec: 90, steps: 160 });
});

test.each([[[]], [[5, 10, 0]], [[0, 0, 0, 0, 110]]])('the history %j has no period', (steps) => {
  expect(findPeriod(steps)).toBeNull();
});
