import type { WalkType } from '@/domain/walks/walk-types';

/** Returns the screen that shows an active walk of this type. */
export function getActiveWalkRoute(type: WalkType): '/session' | '/walk' {
  return type === 'session' ? '/session' : '/walk';
}

/** Returns the summary of a walk that has just finished, with its celebration. */
export function getCelebrationRoute(walkId: string): `/summary/${string}` {
  return `/summary/${walkId}?celebrate=1`;
}
