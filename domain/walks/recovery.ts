import { sumSteps } from '../activity/step-samples';
import type { StepInterval } from '../distance/types';
import { MINUTE_MS } from '../time';

/** A wait at a crossing is shorter than this. A longer break ends the continuous stepping. */
export const MAX_BREAK_MS = 3 * MINUTE_MS;
/** A lower cadence is a shuffle or sensor noise, not walking. */
const MIN_WALKING_CADENCE_SPM = 20;
/** Converts the steps of the last, partly idle minute to a duration. */
const TYPICAL_CADENCE_SPM = 100;

/** A period of continuous stepping that followed the last save of a killed walk. */
export interface UnrecordedPeriod extends StepInterval {
  buckets: StepInterval[];
}

/** Finds the continuous stepping from `startMs` in the sorted one-minute `history`, if any. */
export function findUnrecordedPeriod(
  startMs: number,
  history: readonly StepInterval[],
): UnrecordedPeriod | null {
  let lastBucket: StepInterval | null = null;
  for (const bucket of history.filter(isWalking)) {
    if (bucket.startMs - (lastBucket?.endMs ?? startMs) > MAX_BREAK_MS) break;
    lastBucket = bucket;
  }
  if (!lastBucket) return null;

  const { startMs: lastStartMs, steps: lastSteps } = lastBucket;
  const steppingMs = Math.round((lastSteps / TYPICAL_CADENCE_SPM) * MINUTE_MS);
  const endMs = Math.min(lastBucket.endMs, lastStartMs + steppingMs);
  const earlierBuckets = history.filter((bucket) => bucket.startMs < lastStartMs);
  const buckets = [...earlierBuckets, { ...lastBucket, endMs }];
  return { startMs, endMs, steps: sumSteps(buckets), buckets };
}

function isWalking({ startMs, endMs, steps }: StepInterval): boolean {
  return steps >= (MIN_WALKING_CADENCE_SPM * (endMs - startMs)) / MINUTE_MS;
}
