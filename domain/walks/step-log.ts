import { computeSum } from '../distance/arrays';
import { StepTimeline } from '../distance/step-timeline';
import type { StepInterval } from '../distance/types';
import { getOverlapMs, MINUTE_MS, type TimeRange } from '../time';
import { findGaps, sumDurationsMs } from './time-ranges';

export const STEP_SOURCES = ['live', 'history', 'catchUp'] as const;

/** A lower cadence is a shuffle or sensor noise, not walking. */
export const MIN_WALKING_CADENCE_SPM = 20;

/** The steps of a walk by source, in order of precedence. Each array is in time order. */
export interface StepLog {
  /** Counted by the sensor while the app was in the foreground. */
  live: StepInterval[];
  /** Read from the step history, for the periods that `live` does not cover. */
  history: StepInterval[];
  /** The sensor's total for a whole background period, delivered on return. */
  catchUp: StepInterval[];
}

export function sumSteps(intervals: readonly StepInterval[]): number {
  return computeSum(intervals.map(({ steps }) => steps));
}

/** Returns intervals that do not overlap, so that no step is counted by two sources. */
export function mergeStepLog({ live, history, catchUp }: StepLog): StepInterval[] {
  return [...live, ...history, ...catchUp.flatMap((total) => spreadRemainder(total, history))];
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

/** Spreads the steps of `total` that `history` lacks over the time that `history` lacks. */
function spreadRemainder(total: StepInterval, history: readonly StepInterval[]): StepInterval[] {
  const gaps = findGaps(total, history);
  const remainingSteps = total.steps - new StepTimeline(history).countSteps(total).steps;
  const stepsPerMs = remainingSteps / sumDurationsMs(gaps);
  // Some Android sensors stop counting in the background, so a low total means "unknown".
  if (stepsPerMs * MINUTE_MS < MIN_WALKING_CADENCE_SPM) return [];
  return gaps.map((gap) => ({ ...gap, steps: stepsPerMs * (gap.endMs - gap.startMs) }));
}
