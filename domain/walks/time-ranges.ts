import { computeSum } from '../arrays';
import type { TimeRange } from '../time';

export function sumDurationsMs(ranges: readonly TimeRange[]): number {
  return computeSum(ranges.map(({ startMs, endMs }) => endMs - startMs));
}

/** Returns the parts of `range` that are outside `coveredRanges`, which are sorted by start. */
export function findGaps(range: TimeRange, coveredRanges: readonly TimeRange[]): TimeRange[] {
  const gaps: TimeRange[] = [];
  let startMs = range.startMs;
  for (const covered of coveredRanges) {
    if (covered.startMs >= range.endMs) break;
    if (covered.startMs > startMs) gaps.push({ startMs, endMs: covered.startMs });
    startMs = Math.max(startMs, covered.endMs);
  }
  if (startMs < range.endMs) gaps.push({ startMs, endMs: range.endMs });
  return gaps;
}

/** Returns the first `durationMs` of the sorted `ranges`. The first range is always kept. */
export function truncateRanges<Range extends TimeRange>(
  ranges: readonly Range[],
  durationMs: number,
): Range[] {
  const truncated: Range[] = [];
  let remainingMs = durationMs;
  for (const range of ranges) {
    const endMs = Math.min(range.endMs, range.startMs + remainingMs);
    truncated.push({ ...range, endMs });
    remainingMs -= endMs - range.startMs;
    if (remainingMs === 0) break;
  }
  return truncated;
}
