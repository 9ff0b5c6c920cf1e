import { rateGpsSignal } from '../gps-signal';

test.each([
  ['no fix yet', undefined, 110, 'searching'],
  ['only a fix from before the resume', { sec: 99, accuracyM: 5 }, 101, 'searching'],
  ['no fix for 30 s after the start', undefined, 130, 'lost'],
  ['a recent, accurate fix', { sec: 120, accuracyM: 5 }, 121, 'good'],
  ['a recent, inaccurate fix', { sec: 120, accuracyM: 25 }, 121, 'weak'],
  ['a fix 15 s old', { sec: 120, accuracyM: 5 }, 135, 'weak'],
  ['a fix 30 s old', { sec: 120, accuracyM: 5 }, 150, 'lost'],
])('rates %s', (_name, fix, nowSec, expectedSignal) => {
  const lastFix = fix && { timestampMs: fix.sec * 1000, accuracyM: fix.accuracyM };

  expect(rateGpsSignal(lastFix, 100_000, nowSec * 1000)).toBe(expectedSignal);
});
