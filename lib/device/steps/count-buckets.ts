import type { TimeRange } from '@/domain/time';

import type { StepBucket } from './step-sources';

export type StepCountQuery = (range: TimeRange) => Promise<number>;

/**
 * Builds a step history from a source that only counts one range at a time. Bisection skips every
 * period without steps, and the buckets sum to the count of `range` however the source rounds.
 */
export async function countBuckets(
  countSteps: StepCountQuery,
  range: TimeRange,
  bucketMs: number,
): Promise<StepBucket[]> {
  async function splitBucket(bucket: StepBucket): Promise<StepBucket[]> {
    const { startMs, endMs, steps } = bucket;
    if (steps === 0) return [];
    const bucketCount = Math.ceil((endMs - startMs) / bucketMs);
    if (bucketCount === 1) return [bucket];
    const middleMs = startMs + Math.floor(bucketCount / 2) * bucketMs;
    const earlierSteps = Math.min(steps, await countSteps({ startMs, endMs: middleMs }));
    return [
      ...(await splitBucket({ startMs, endMs: middleMs, steps: earlierSteps })),
      ...(await splitBucket({ startMs: middleMs, endMs, steps: steps - earlierSteps })),
    ];
  }

  const { startMs, endMs } = range;
  if (endMs <= startMs) return [];
  return splitBucket({ startMs, endMs, steps: await countSteps(range) });
}
