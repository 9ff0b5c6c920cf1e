import { computeMedian } from '../arrays';
import type { WalkerProfile } from './types';

/** The median of three samples is the first that one faulty sample cannot move. */
const MIN_SAMPLE_COUNT = 3;

/** Where a stride comes from: this walk's GPS, an earlier walk's GPS, or the walker's height. */
export type StrideSource = 'current-walk' | 'previous-walk' | 'height';

export interface Stride {
  lengthM: number;
  source: StrideSource;
  /** False when the true stride can be any amount longer than `lengthM`. */
  hasUpperBound: boolean;
}

/** Returns the distance of one step, estimated from height. */
export function estimateStrideM(heightCm: number): number {
  return (heightCm * 0.415) / 100;
}

/** Returns the best available stride, given the samples measured in the current walk. */
export function selectStride(samplesM: readonly number[], profile: WalkerProfile): Stride {
  if (samplesM.length >= MIN_SAMPLE_COUNT) {
    return { lengthM: computeMedian(samplesM), source: 'current-walk', hasUpperBound: true };
  }
  const hasUpperBound = !profile.isRun;
  return profile.previousStrideM === null
    ? { lengthM: estimateStrideM(profile.heightCm), source: 'height', hasUpperBound }
    : { lengthM: profile.previousStrideM, source: 'previous-walk', hasUpperBound };
}
