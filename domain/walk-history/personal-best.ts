export type PersonalBest = 'first' | 'longest' | 'fastest';

/** A shorter walk neither sets nor holds the pace record. */
export const MIN_PACE_RECORD_DISTANCE_M = 1000;

/** How a walk compares with the earlier walks of its kind. */
export interface EarlierWalks {
  hasAny: boolean;
  hasEqualOrLonger: boolean;
  /** Counts only walks of at least `MIN_PACE_RECORD_DISTANCE_M`. */
  hasEqualOrFaster: boolean;
}

/** Returns the one record to mention for a walk of `distanceM`, if it set any. */
export function selectPersonalBest(distanceM: number, earlier: EarlierWalks): PersonalBest | null {
  if (!earlier.hasAny) return 'first';
  if (!earlier.hasEqualOrLonger) return 'longest';
  return distanceM >= MIN_PACE_RECORD_DISTANCE_M && !earlier.hasEqualOrFaster ? 'fastest' : null;
}
