import type { PlanChoice } from './plan';
import type { LevelSuggestion } from './suggest-level';

/** Repeats the current plan's choice. A first plan starts at the suggested level, or else at 1. */
export function getDefaultChoice(
  currentPlan: PlanChoice | null,
  suggestion: LevelSuggestion | null,
): PlanChoice {
  return {
    goal: currentPlan?.goal ?? 'fitness',
    level: currentPlan?.level ?? suggestion?.level ?? 1,
  };
}
