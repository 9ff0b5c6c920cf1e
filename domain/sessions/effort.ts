import type { LiveReading } from '../distance/walk-meter';

/** A deviation from the target up to this share, inclusive, is on pace. */
export const PACE_TOLERANCE = 0.1;
/** The targets of 100, 108, 115, 120 and 125 steps a minute at 860 to 610 s/km lie on this line. */
const CADENCE_INTERCEPT_SPM = 186;
const CADENCE_SLOPE_SPM = 0.1;

type PaceVerdict = 'slow' | 'onPace' | 'fast';

export interface Effort {
  /** The unit of `actual` and `target`: seconds per kilometre, or steps per minute. */
  basis: 'pace' | 'cadence';
  /** Null while the walker is stopped or paused, and until enough time has been measured. */
  actual: number | null;
  target: number;
  /** `stopped` is a measured standstill; `unknown` is the lack of a measurement. */
  verdict: PaceVerdict | 'stopped' | 'unknown';
}

export type EffortReading = Pick<
  LiveReading,
  'speedMps' | 'paceSecPerKm' | 'cadenceSpm' | 'isPaceGpsBacked' | 'strideSource'
>;

export function getTargetCadenceSpm(targetPaceSecPerKm: number): number {
  return Math.round(CADENCE_INTERCEPT_SPM - CADENCE_SLOPE_SPM * targetPaceSecPerKm);
}

/**
 * Compares `reading` with the target. A stride estimated from height makes a fast walker read
 * about 15% slow, so without GPS or a learned stride it compares cadence instead of pace.
 */
export function rateEffort(reading: EffortReading, targetPaceSecPerKm: number): Effort {
  const { speedMps, paceSecPerKm, cadenceSpm, isPaceGpsBacked, strideSource } = reading;
  const usesCadence = cadenceSpm !== null && !isPaceGpsBacked && strideSource === 'height';
  const basis = usesCadence ? 'cadence' : 'pace';
  const target = usesCadence ? getTargetCadenceSpm(targetPaceSecPerKm) : targetPaceSecPerKm;
  if (paceSecPerKm === null) {
    return { basis, target, actual: null, verdict: speedMps === null ? 'unknown' : 'stopped' };
  }
  const actual = Math.round(usesCadence ? cadenceSpm : paceSecPerKm);
  return { basis, target, actual, verdict: toVerdict(getDeviation(basis, actual, target)) };
}

/** Returns the difference from `target` as a share of it. A positive result is faster. */
export function getDeviation(basis: Effort['basis'], actual: number, target: number): number {
  return (basis === 'pace' ? target - actual : actual - target) / target;
}

function toVerdict(deviation: number): PaceVerdict {
  if (deviation < -PACE_TOLERANCE) return 'slow';
  return deviation > PACE_TOLERANCE ? 'fast' : 'onPace';
}
