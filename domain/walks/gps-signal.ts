import type { RouteFix } from '../distance/types';
import { SECOND_MS } from '../time';

export type GpsSignal = 'searching' | 'good' | 'weak' | 'lost';

const MAX_GOOD_ACCURACY_M = 15;
const MAX_GOOD_AGE_MS = 10 * SECOND_MS;
/** The fix filter starts a new route section after the same time. */
const LOST_AGE_MS = 30 * SECOND_MS;

/** Rates the signal by the last accepted fix since location updates began at `sinceMs`. */
export function rateGpsSignal(
  lastFix: RouteFix | undefined,
  sinceMs: number,
  nowMs: number,
): GpsSignal {
  if (!lastFix || lastFix.timestampMs < sinceMs) {
    return nowMs - sinceMs < LOST_AGE_MS ? 'searching' : 'lost';
  }
  const ageMs = nowMs - lastFix.timestampMs;
  if (ageMs >= LOST_AGE_MS) return 'lost';
  return ageMs <= MAX_GOOD_AGE_MS && lastFix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'weak';
}
