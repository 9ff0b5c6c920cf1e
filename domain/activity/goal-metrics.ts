import type { Day } from './day';

/** The metrics that have a daily goal, in the order of the Home ring's cycle. */
export const GOAL_METRICS = ['steps', 'distance', 'calories'] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

export const GOAL_METRIC_KEYS = {
  steps: { valueKey: 'steps', goalKey: 'stepGoal' },
  distance: { valueKey: 'distanceM', goalKey: 'distanceGoalM' },
  calories: { valueKey: 'kcal', goalKey: 'calorieGoal' },
} as const satisfies Record<GoalMetric, { valueKey: keyof Day; goalKey: keyof Day }>;

export function getNextGoalMetric(metric: GoalMetric): GoalMetric {
  return GOAL_METRICS[GOAL_METRICS.indexOf(metric) + 1] ?? GOAL_METRICS[0];
}
