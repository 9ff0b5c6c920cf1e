export const FREE_WALK_TYPES = ['walk', 'run', 'hike'] as const;
export const WALK_TYPES = [...FREE_WALK_TYPES, 'session'] as const;

export type FreeWalkType = (typeof FREE_WALK_TYPES)[number];
export type WalkType = (typeof WALK_TYPES)[number];

const METS: Record<WalkType, number> = { walk: 3.5, run: 8, hike: 6, session: 3.5 };
const MIN_DURATION_SEC = 10;

export function computeWalkKcal(type: WalkType, weightKg: number, durationSec: number): number {
  return (METS[type] * weightKg * durationSec) / 3600;
}

/** Returns whether a walk is so short that it was probably started by mistake. */
export function isAccidentalWalk(walk: { activeSec: number; steps: number }): boolean {
  return walk.activeSec < MIN_DURATION_SEC && walk.steps === 0;
}
