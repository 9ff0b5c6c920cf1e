import fc from 'fast-check';

import { findUncountedRanges, updateHistory } from '../step-log';
import { findGaps, sumDurationsMs, truncateRanges } from '../time-ranges';

const createRange = (startMin, endMin) => ({ startMs: startMin * 60_000, endMs: endMin * 60_000 });
const createCount = (startMin, endMin, steps) => ({ ...createRange(startMin, endMin), steps });

/** Sorted ranges within the first 100 minutes that do not overlap. */
const rangesArbitrary = fc
  .uniqueArray(fc.integer({ min: 0, max: 100 }))
  .map((minutes) => minutes.sort((first, second) => first - second))
  .map((minutes) =>
    minutes.flatMap((minute, index) =>
      index % 2 ? [createRange(minutes[index - 1], minute)] : [],
    ),
  );

test('the gaps and the covered ranges add up to the whole range', () => {
  fc.assert(
    fc.property(rangesArbitrary, (ranges) => {
      const gaps = findGaps(createRange(0, 100), ranges);
      expect(sumDurationsMs([...gaps, ...ranges])).toBe(100 * 60_000);
    }),
  );
});

test('truncated ranges last the requested time, or all that there is', () => {
  fc.assert(
    fc.property(rangesArbitrary, fc.nat(6_000_000), (ranges, durationMs) => {
      const expectedMs = Math.min(durationMs, sumDurationsMs(ranges));
      expect(sumDurationsMs(truncateRanges(ranges, durationMs))).toBe(expectedMs);
    }),
  );
});

test('only active time without a live count is read from the history', () => {
  const steps = { history: [], live: [createCount(0, 2, 200)] };

  expect(findUncountedRanges([createRange(0, 5), createRange(8, 9)], steps)).toEqual([
    createRange(2, 5),
    createRange(8, 9),
  ]);
});

test.each([
  ['fewer steps', [createCount(0, 2, 50)]],
  ['the same steps', [createCount(0, 1, 100)]],
  ['nothing', []],
])('a read with %s keeps the stored history', (_name, buckets) => {
  const history = [createCount(0, 1, 100)];

  expect(updateHistory(history, createRange(0, 2), buckets)).toBe(history);
});

test('a read with more steps replaces its own range only', () => {
  const history = [createCount(0, 1, 40), createCount(5, 6, 100)];

  expect(updateHistory(history, createRange(0, 2), [createCount(0, 1, 90)])).toEqual([
    createCount(0, 1, 90),
    createCount(5, 6, 100),
  ]);
});
