import { computeSum } from '../arrays';
import type { DatedWeight } from '../body/weight-entry';

export interface WeightSummary {
  averageKg: number;
  lowestKg: number;
  highestKg: number;
}

/** Averages only the dates that have a weight. Returns null when there are no `weights`. */
export function summarizeWeights(weights: readonly DatedWeight[]): WeightSummary | null {
  if (weights.length === 0) return null;
  const values = weights.map((weight) => weight.kg);
  return {
    averageKg: computeSum(values) / values.length,
    lowestKg: Math.min(...values),
    highestKg: Math.max(...values),
  };
}
