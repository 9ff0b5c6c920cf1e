import { computeQuantile } from '../arrays';
import { measureHaversineM } from '../distance/geometry';
import { StepTimeline } from '../distance/step-timeline';
import type { ActiveInterval, RouteFix, WalkRecord } from '../distance/types';
import { HOUR_MS, type TimeRange } from '../time';
import { findGaps } from './time-ranges';

/** Longer than a hiker's rest, and than a treadmill walk with the phone on the console. */
const MIN_IDLE_MS = 2 * HOUR_MS;
/** Indoors, all but a few positions drift less than this. */
const MAX_DRIFT = { distanceM: 100, rank: 0.9 };

/**
 * Returns the active intervals without their long periods of known zero steps and no travel, such
 * as the night of a walk that nobody finished.
 */
export function removeIdlePeriods(record: WalkRecord): ActiveInterval[] {
  const timeline = new StepTimeline(record.stepIntervals);
  const steppingRanges = record.stepIntervals
    .filter(({ steps }) => steps > 0)
    .sort((first, second) => first.startMs - second.startMs);
  const isIdle = (range: TimeRange): boolean =>
    range.endMs - range.startMs >= MIN_IDLE_MS &&
    timeline.estimateSteps(range) !== null &&
    isStationary(record.fixes, range);

  return record.activeIntervals.flatMap((interval) => {
    const idleRanges = findGaps(interval, steppingRanges).filter(isIdle);
    if (idleRanges.length === 0) return interval;
    return findGaps(interval, idleRanges).map((range) => ({ ...interval, ...range }));
  });
}

function isStationary(allFixes: readonly RouteFix[], { startMs, endMs }: TimeRange): boolean {
  const fixes = allFixes.filter(({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs);
  const distancesM = fixes.map((fix) => measureHaversineM(fixes[0] ?? fix, fix));
  return computeQuantile(distancesM, MAX_DRIFT.rank) <= MAX_DRIFT.distanceM;
}
