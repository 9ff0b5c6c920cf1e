/** Below this distance, an average pace is mostly measurement error. */
const MIN_PACE_DISTANCE_M = 20;

interface WalkTotals {
  distanceM: number;
  durationSec: number;
  steps: number;
}

/** Returns the average pace in seconds per kilometre, or null for a walk that barely moved. */
export function getAveragePace({
  distanceM,
  durationSec,
}: Omit<WalkTotals, 'steps'>): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : (durationSec / distanceM) * 1000;
}

/** Returns the average number of steps a minute. */
export function getAverageCadence({ steps, durationSec }: Omit<WalkTotals, 'distanceM'>): number {
  return durationSec === 0 ? 0 : (steps / durationSec) * 60;
}
