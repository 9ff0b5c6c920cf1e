import { isAccessAllowed } from '@/domain/activity/permissions';
import { sumSteps } from '@/domain/activity/step-samples';
import type { StepInterval } from '@/domain/distance/types';
import { HOUR_MS, MINUTE_MS, type TimeRange } from '@/domain/time';
import { findUnrecordedPeriod, MAX_BREAK_MS, type UnrecordedPeriod } from '@/domain/walks/recovery';
import { updateHistory } from '@/domain/walks/step-log';
import { findGaps } from '@/domain/walks/time-ranges';

import type { StepSource } from '../device/steps/step-sources';
import type { Services } from '../services';

type HistoryServices = Pick<Services, 'stepSensor' | 'healthStore' | 'clock'>;

const MAX_LOOKAHEAD_MS = 24 * HOUR_MS;

/** Re-reads `ranges` and returns the updated `history`, or the same array if nothing was added. */
export async function refreshStepHistory(
  services: HistoryServices,
  history: StepInterval[],
  ranges: readonly TimeRange[],
): Promise<StepInterval[]> {
  let updatedHistory = history;
  for (const range of ranges) {
    updatedHistory = updateHistory(updatedHistory, range, await readBuckets(services, range));
  }
  return updatedHistory;
}

/** Reads the history from `startMs`, an hour at a time, until the stepping ends. */
export async function readUnrecordedPeriod(
  services: HistoryServices,
  startMs: number,
): Promise<UnrecordedPeriod | null> {
  const nowMs = services.clock.now();
  const buckets: StepInterval[] = [];
  let period: UnrecordedPeriod | null = null;
  for (let hourStartMs = startMs; hourStartMs < nowMs; hourStartMs += HOUR_MS) {
    if (hourStartMs - (period?.endMs ?? startMs) > MAX_BREAK_MS + MINUTE_MS) break;
    const endMs = Math.min(nowMs, hourStartMs + HOUR_MS);
    buckets.push(...(await readBuckets(services, { startMs: hourStartMs, endMs })));
    period = findUnrecordedPeriod(startMs, buckets);
  }
  return period;
}

/** Returns the known steps of `range` by minute: the sensor's, or else the health store's. */
async function readBuckets(services: HistoryServices, range: TimeRange): Promise<StepInterval[]> {
  const nowMs = services.clock.now();
  let emptyBuckets: StepInterval[] = [];
  for (const source of [services.stepSensor, services.healthStore]) {
    // A history is unreadable at times, as HealthKit is while locked. Its steps stay unknown.
    const [result] = await Promise.allSettled([readSource(source, range, nowMs)]);
    if (result.status === 'rejected') continue;
    if (sumSteps(result.value) > 0) return result.value;
    if (result.value.length > 0) emptyBuckets = result.value;
  }
  return emptyBuckets;
}

/** A history can lag, so a period without steps counts as zero only once later steps exist. */
async function readSource(
  source: StepSource,
  range: TimeRange,
  nowMs: number,
): Promise<StepInterval[]> {
  const permission = await source.getPermission();
  if (!isAccessAllowed(permission)) return [];
  const buckets = (await source.getStepHistory(range, MINUTE_MS))
    .filter(({ steps }) => steps > 0)
    .sort(compareStarts);
  const lastStepMs = buckets.at(-1)?.endMs ?? range.startMs;
  const isComplete = lastStepMs >= range.endMs || (await hasStepsAfter(source, range.endMs, nowMs));
  const knownRange = isComplete ? range : { ...range, endMs: lastStepMs };
  const emptyBuckets = findGaps(knownRange, buckets).map((gap) => ({ ...gap, steps: 0 }));
  return [...buckets, ...emptyBuckets].sort(compareStarts);
}

async function hasStepsAfter(source: StepSource, startMs: number, nowMs: number): Promise<boolean> {
  const endMs = Math.min(nowMs, startMs + MAX_LOOKAHEAD_MS);
  if (endMs <= startMs) return false;
  return sumSteps(await source.getStepHistory({ startMs, endMs }, endMs - startMs)) > 0;
}

function compareStarts(first: TimeRange, second: TimeRange): number {
  return first.startMs - second.startMs;
}
