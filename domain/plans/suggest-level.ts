import { computeSum } from '../arrays';
import type { PlanLevel } from './plan';

export const SUGGESTION_DAY_COUNT = 30;
const MIN_RECORDED_DAY_COUNT = 3;
const LEVELS_BY_MIN_STEPS = [
  { minSteps: 12_500, level: 5 },
  { minSteps: 10_000, level: 4 },
  { minSteps: 7500, level: 3 },
  { minSteps: 5000, level: 2 },
] as const;

export interface LevelSuggestion {
  level: PlanLevel;
  averageSteps: number;
}

/** A day with 0 steps counts as unrecorded. Returns null when too few days are recorded. */
export function suggestLevel(dailySteps: readonly number[]): LevelSuggestion | null {
  const recordedSteps = dailySteps.filter((steps) => steps > 0);
  if (recordedSteps.length < MIN_RECORDED_DAY_COUNT) return null;
  const averageSteps = Math.round(computeSum(recordedSteps) / recordedSteps.length);
  const level = LEVELS_BY_MIN_STEPS.find(({ minSteps }) => averageSteps >= minSteps)?.level ?? 1;
  return { level, averageSteps };
}
