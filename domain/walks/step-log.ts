import { sumSteps } from '../activity/step-samples';
import { StepTimeline } from '../distance/step-timeline';
import type { StepInterval } from '../distance/types';
import { getOverlapMs, type TimeRange } from '../time';
import { findGaps, sumDurationsMs } from './time-ranges';

export const STEP_SOURCES = ['live', 'history'] as const;

/** The steps of a walk by source. Each array is in time order. */
export interface StepLog {
  /** Counted by the sensor while the app was in the foreground. */
  live: StepInterval[];
  /** Read from the step history, for the periods that `live` does not cover. */
  history: StepInterval[];
}

/** Returns the active periods whose steps only the step history can supply. */
export function findUncountedRanges(
  activeIntervals: readonly TimeRange[],
  steps: StepLog,
): TimeRange[] {
  return activeIntervals.flatMap((interval) => findGaps(interval, steps.live));
}

/**
 * Returns `history` with `buckets` in place of its intervals in `range`. It returns the same
 * array unless `buckets` has more steps, or as many over a longer time.
 */
export function updateHistory(
  history: StepInterval[],
  range: TimeRange,
  buckets: readonly StepInterval[],
): StepInterval[] {
  const isInRange = (interval: TimeRange): boolean => getOverlapMs(interval, range) > 0;
  const stored = new StepTimeline(history.filter(isInRange)).countSteps(range);
  const addedSteps = sumSteps(buckets) - Math.round(stored.steps);
  const isBetter = addedSteps > 0 || (addedSteps === 0 && sumDurationsMs(buckets) > stored.knownMs);
  if (!isBetter) return history;
  return [...history.filter((interval) => !isInRange(interval)), ...buckets].sort(
    (first, second) => first.startMs - second.startMs,
  );
}
