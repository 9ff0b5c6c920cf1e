import type { TimeRange } from '../time';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A position as the location provider delivers it. */
export interface GpsFix extends Coordinate {
  timestampMs: number;
  accuracyM: number | null;
}

/** A fix that passed the filter. No line or distance joins fixes of different sections. */
export interface RouteFix extends GpsFix {
  accuracyM: number;
  sectionIndex: number;
}

/**
 * A period of recording. Start, resume, map on and map off each begin a new interval; saving
 * progress extends the current one. Intervals do not overlap.
 */
export interface ActiveInterval extends TimeRange {
  isMapOn: boolean;
}

/**
 * The steps of a period, from the live sensor or the step history. `steps: 0` states that the
 * walker took none; time that no interval covers has unknown steps.
 */
export interface StepInterval extends TimeRange {
  steps: number;
}

/** The stored inputs from which a walk is measured. Each array can be in any order. */
export interface WalkRecord {
  fixes: readonly RouteFix[];
  activeIntervals: readonly ActiveInterval[];
  stepIntervals: readonly StepInterval[];
}

export interface WalkerProfile {
  heightCm: number;
  /** True for a walk of type "run": its stride has no upper bound until it is learned. */
  isRun: boolean;
  /** The `learnedStrideM` of an earlier walk of the same gait (walking or running), if any. */
  previousStrideM: number | null;
}

/** One point of a walk's cumulative distance by active time. */
export interface DistanceSample {
  activeSec: number;
  distanceM: number;
}
