import { measureDisplacementM, measurePathM } from './geometry';
import type { StepTimeline } from './step-timeline';
import type { Stride } from './stride';
import {
  isCleanTrack,
  isSmoothTrack,
  isStraightTrack,
  measureFilteredPathM,
  measureSustainedSpeedMps,
} from './track-shape';
import type { RouteFix } from './types';
import { type WalkWindow, WINDOW_MS } from './window-splitter';

/** GPS drift at a standstill is slower than this; sustained travel is faster. */
export const MIN_TRAVEL_SPEED_MPS = 0.5;
/** Fewer steps than this in a window are a shuffle or sensor noise, not a gait. */
const MIN_GAIT_STEPS = 20;
/** A straight window keeps its GPS path within these multiples of steps × stride. */
const STRAIGHT_RATIO = { min: 0.5, max: 1.4 };
/** Any other window is clamped to these multiples. A step counter tends to miss steps. */
const WINDING_RATIO = { min: 1, max: 1.25 };
/** A sample outside this range comes from a vehicle or a sensor fault, not from a human step. */
const PLAUSIBLE_STRIDE_M = { min: 0.25, max: 2.5 };
/** 20 km/h, which is above the speed limit of powered wheelchairs. */
const MIN_VEHICLE_SPEED_MPS = 5.5;

/**
 * Returns the distance travelled in `window`. These are all the rules, in order of precedence.
 * `pathShare` scales a noisy GPS path before it is checked against the steps.
 */
export function measureWindowM(
  window: WalkWindow,
  timeline: StepTimeline,
  stride: Stride,
  pathShare = 1,
): number {
  const { fixes } = window;
  if (fixes.length === 0) return timeline.countSteps(window).steps * stride.lengthM;

  const filteredPathM = measureFilteredPathM(fixes);
  const steps = timeline.estimateSteps(window);
  if (steps !== null && isVehicleTravel(fixes, filteredPathM, steps)) return steps * stride.lengthM;
  if (filteredPathM > 0 && isCleanTrack(fixes)) return measurePathM(fixes);
  if (steps === null) return measureUncheckedPathM(fixes, filteredPathM) * pathShare;

  const pathM = filteredPathM * pathShare;

  const stepDistanceM = steps * stride.lengthM;
  const ratio = pathM / stepDistanceM;
  const isPlausible = ratio >= STRAIGHT_RATIO.min && ratio <= STRAIGHT_RATIO.max;
  if (isPlausible && isStraightTrack(fixes, filteredPathM)) return pathM;

  const hasGait = steps >= MIN_GAIT_STEPS;
  const maxM = hasGait && !stride.hasUpperBound ? Infinity : WINDING_RATIO.max * stepDistanceM;
  const clampedM = Math.min(Math.max(pathM, WINDING_RATIO.min * stepDistanceM), maxM);
  return hasGait ? clampedM : Math.max(clampedM, measureSteplessTravelM(window));
}

/** Returns the stride that `window` shows, or null unless it is straight and has a gait. */
export function sampleStrideM(window: WalkWindow, timeline: StepTimeline): number | null {
  const { fixes } = window;
  const steps = timeline.estimateSteps(window);
  if (steps === null || steps < MIN_GAIT_STEPS) return null;
  if (!isStraightTrack(fixes, measureFilteredPathM(fixes))) return null;
  const strideM = measureDisplacementM(fixes) / steps;
  return strideM >= PLAUSIBLE_STRIDE_M.min && strideM <= PLAUSIBLE_STRIDE_M.max ? strideM : null;
}

/**
 * Returns the path when no steps can check it. A smooth track has no jitter to remove, so where
 * it winds, the filter would only cut its corners.
 */
function measureUncheckedPathM(fixes: readonly RouteFix[], filteredPathM: number): number {
  const isWinding = filteredPathM > 0 && !isStraightTrack(fixes, filteredPathM);
  return isWinding && isSmoothTrack(fixes) ? measurePathM(fixes) : filteredPathM;
}

/** Tells whether `fixes` are too fast for a wheelchair, with too few `steps` for a runner. */
function isVehicleTravel(fixes: readonly RouteFix[], pathM: number, steps: number): boolean {
  return (
    pathM > steps * PLAUSIBLE_STRIDE_M.max &&
    measureSustainedSpeedMps(fixes) > MIN_VEHICLE_SPEED_MPS
  );
}

/**
 * Returns the path of those halves of `window` that show sustained travel, as in a wheelchair.
 * Halves are checked separately so that a stop or a U-turn does not discard the whole window.
 */
function measureSteplessTravelM({ fixes, startMs, endMs }: WalkWindow): number {
  const halfMs = Math.max(WINDOW_MS, endMs - startMs) / 2;
  const middleIndex = fixes.filter((fix) => fix.timestampMs <= startMs + halfMs).length - 1;
  const measureHalfM = (half: readonly RouteFix[]): number =>
    measureDisplacementM(half) > (MIN_TRAVEL_SPEED_MPS * halfMs) / 1000
      ? measureFilteredPathM(half)
      : 0;
  return measureHalfM(fixes.slice(0, middleIndex + 1)) + measureHalfM(fixes.slice(middleIndex));
}
