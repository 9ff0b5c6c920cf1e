import { createFix, START_MS } from '@/domain/distance/__tests__/synthetic-walk';
import { HOUR_MS } from '@/domain/time';

import { removeIdlePeriods } from '../idle-periods';

const INTERVAL = { startMs: START_MS, endMs: START_MS + 3 * HOUR_MS, isMapOn: true };
const ZERO_STEPS = [{ ...INTERVAL, steps: 0 }];

/** Returns a fix a minute, `getEastM(minute)` from the origin. */
function createFixes(getEastM) {
  return Array.from({ length: 180 }, (_, minute) => createFix(60 * minute, getEastM(minute)));
}

function listActiveIntervals(fixes, stepIntervals) {
  return removeIdlePeriods({ fixes, stepIntervals, activeIntervals: [INTERVAL] });
}

test('three hours of position drift without a step are idle', () => {
  const fixes = createFixes((minute) => (minute === 50 ? 400 : 20 * (minute % 3)));

  expect(listActiveIntervals(fixes, ZERO_STEPS)).toEqual([]);
});

test('three hours of travel without a step, as in a wheelchair, are active', () => {
  const fixes = createFixes((minute) => 60 * minute);

  expect(listActiveIntervals(fixes, ZERO_STEPS)).toEqual([INTERVAL]);
});

test('three hours with unknown steps are active', () => {
  expect(listActiveIntervals([], [])).toEqual([INTERVAL]);
});
