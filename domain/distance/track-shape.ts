import { computeMedian, computeQuantile, computeSum, pairConsecutive } from '../arrays';
import { measureDisplacementM, measureHaversineM, measurePathM } from './geometry';
import type { RouteFix } from './types';

const MIN_MOVEMENT_M = 3;
/** Displacement ÷ path from which a track counts as straight. */
const MIN_STRAIGHTNESS = 0.9;
/** The speed of a walker changes little between fixes; position noise changes it far more. */
const MAX_CLEAN_SPEED_CHANGE = 0.02;
const MIN_SAMPLE_COUNT = 3;
/** A speed over this span is longer than fix-to-fix jitter and shorter than a drift burst. */
const SPEED_SPAN_MS = 5000;
const UPPER_QUARTILE = 0.75;

interface Segment {
  from: RouteFix;
  to: RouteFix;
  lengthM: number;
  speed: number;
}

/**
 * Returns the path of `fixes` without jitter: a fix counts only once it is farther from the last
 * counted fix than its own accuracy. A track that never moves that far measures 0.
 */
export function measureFilteredPathM(fixes: readonly RouteFix[]): number {
  const countedFixes = fixes.slice(0, 1);
  for (const fix of fixes) {
    const movementM = measureHaversineM(countedFixes.at(-1) ?? fix, fix);
    if (movementM >= Math.max(MIN_MOVEMENT_M, fix.accuracyM)) countedFixes.push(fix);
  }
  return countedFixes.length > 1 ? measurePathM([...countedFixes, ...fixes.slice(-1)]) : 0;
}

/** Tells whether `fixes`, whose path is `pathM`, lie close to a straight line. */
export function isStraightTrack(fixes: readonly RouteFix[], pathM: number): boolean {
  return pathM > 0 && measureDisplacementM(fixes) >= MIN_STRAIGHTNESS * pathM;
}

/** Tells whether the heading persists from fix to fix, which jitter prevents. */
export function isSmoothTrack(fixes: readonly RouteFix[]): boolean {
  const straightnesses = pairSegments(fixes).map(
    ([a, b]) => measureHaversineM(a.from, b.to) / (a.lengthM + b.lengthM),
  );
  return (
    straightnesses.length >= MIN_SAMPLE_COUNT && computeMedian(straightnesses) >= MIN_STRAIGHTNESS
  );
}

/**
 * Tells whether speed and heading are steady from fix to fix. Both jitter and cut corners make
 * them vary, so a clean track needs no correction. Medians ignore real corners and stops.
 */
export function isCleanTrack(fixes: readonly RouteFix[]): boolean {
  const speedChanges = pairSegments(fixes).map(([a, b]) => Math.abs(b.speed / a.speed - 1));
  return computeMedian(speedChanges) <= MAX_CLEAN_SPEED_CHANGE && isSmoothTrack(fixes);
}

/** Returns each two consecutive segments of `fixes`, without those that have no length. */
function pairSegments(fixes: readonly RouteFix[]): [Segment, Segment][] {
  const segments = pairConsecutive(fixes).map(([from, to]) => {
    const lengthM = measureHaversineM(from, to);
    return { from, to, lengthM, speed: lengthM / (to.timestampMs - from.timestampMs) };
  });
  return pairConsecutive(segments.filter((segment) => segment.lengthM > 0));
}

/**
 * Returns the share of the path (0 to 1) that remains when speeds are capped at their upper
 * quartile. A walker holds a pace or stops, so a brief burst above it is the position drifting.
 */
export function measureSustainedShare(fixes: readonly RouteFix[]): number {
  const speedsMps = listSpeedsMps(fixes);
  const maxMps = computeQuantile(speedsMps, UPPER_QUARTILE);
  if (maxMps === 0) return 1;
  return computeSum(speedsMps.map((speed) => Math.min(speed, maxMps))) / computeSum(speedsMps);
}

/** Returns the speed that `fixes` keep or exceed for a quarter of their time. */
export function measureSustainedSpeedMps(fixes: readonly RouteFix[]): number {
  return computeQuantile(listSpeedsMps(fixes), UPPER_QUARTILE);
}

function listSpeedsMps(fixes: readonly RouteFix[]): number[] {
  return fixes.flatMap((from) => {
    const to = fixes.find((fix) => fix.timestampMs - from.timestampMs >= SPEED_SPAN_MS);
    return to ? (1000 * measureHaversineM(from, to)) / (to.timestampMs - from.timestampMs) : [];
  });
}
