import { computeSplits, type Split } from '../distance/splits';
import type { DistanceSample } from '../distance/types';

/** A split this close to `splitLengthM` counts as a whole one. */
const WHOLE_SPLIT_SHARE = 0.995;

export interface SplitRow extends Split {
  /** False for the remainder after the last whole kilometre or mile. */
  isWhole: boolean;
  /** True for the first of the fastest whole splits, compared in whole seconds. */
  isFastest: boolean;
  /** The speed as a share of the highest speed of any split, from 0 to 1. */
  relativeSpeed: number;
}

/** Returns the splits of a walk, rated against each other. */
export function listSplitRows(series: readonly DistanceSample[], splitLengthM: number): SplitRow[] {
  const splits = computeSplits(series, splitLengthM).map((split) => ({
    ...split,
    isWhole: split.distanceM >= splitLengthM * WHOLE_SPLIT_SHARE,
  }));
  const lowestPace = Math.min(...splits.map(getPace));
  const wholePaces = splits
    .filter((split) => split.isWhole)
    .map((split) => Math.round(getPace(split)));
  const fastestIndex = wholePaces.indexOf(Math.min(...wholePaces));
  return splits.map((split, index) => ({
    ...split,
    isFastest: index === fastestIndex,
    relativeSpeed: lowestPace / getPace(split),
  }));
}

function getPace(split: Split): number {
  return split.paceSecPerKm ?? Infinity;
}
