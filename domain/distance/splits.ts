import type { DistanceSample } from './types';

/** A shorter remainder is added to the last full split, since its pace would be noise. */
const MIN_REMAINDER_M = 10;

export interface Split {
  distanceM: number;
  durationSec: number;
  /** Null when `distanceM` is 0. */
  paceSecPerKm: number | null;
}

/**
 * Divides a walk into splits of `splitLengthM` (1,000, or 1,609.344 for miles) and a last,
 * partial one. Their distances and durations add up to the walk's. No distance gives no splits.
 */
export function computeSplits(series: readonly DistanceSample[], splitLengthM: number): Split[] {
  const end = series.at(-1);
  if (!end || end.distanceM === 0) return [];
  const splitCount = Math.max(1, Math.ceil((end.distanceM - MIN_REMAINDER_M) / splitLengthM));
  const getBoundary = (index: number): DistanceSample =>
    index === splitCount ? end : interpolateSample(series, 'distanceM', index * splitLengthM);
  return Array.from({ length: splitCount }, (_, index) =>
    createSplit(getBoundary(index), getBoundary(index + 1)),
  );
}

/** Measures the part of a walk between two active times, such as one segment of a session. */
export function measureTimeSplit(
  series: readonly DistanceSample[],
  startSec: number,
  endSec: number,
): Split {
  return createSplit(
    interpolateSample(series, 'activeSec', startSec),
    interpolateSample(series, 'activeSec', endSec),
  );
}

function createSplit(start: DistanceSample, end: DistanceSample): Split {
  const distanceM = end.distanceM - start.distanceM;
  const durationSec = end.activeSec - start.activeSec;
  const paceSecPerKm = distanceM > 0 ? (durationSec / distanceM) * 1000 : null;
  return { distanceM, durationSec, paceSecPerKm };
}

/** Returns the first point of `series` at which `axis` reaches `value`, or else its last point. */
function interpolateSample(
  series: readonly DistanceSample[],
  axis: keyof DistanceSample,
  value: number,
): DistanceSample {
  const index = series.findIndex((sample) => sample[axis] >= value);
  const after = series[index];
  const before = series[index - 1];
  if (!after) return series.at(-1) ?? { activeSec: 0, distanceM: 0 };
  if (!before) return after;
  const share = (value - before[axis]) / (after[axis] - before[axis]);
  return {
    activeSec: before.activeSec + share * (after.activeSec - before.activeSec),
    distanceM: before.distanceM + share * (after.distanceM - before.distanceM),
    [axis]: value,
  };
}
