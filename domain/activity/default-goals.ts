import type { BodyMeasurements, DailyGoals } from '../profile';
import { computeDayTotals } from './day-totals';

const DISTANCE_GOAL_INCREMENT_M = 100;

/** Returns the distance, to the nearest 100 m, and the calories of `stepGoal` passive steps. */
export function computeDefaultGoals(
  stepGoal: number,
  body: BodyMeasurements,
): Pick<DailyGoals, 'distanceGoalM' | 'calorieGoal'> {
  const { distanceM, kcal } = computeDayTotals(stepGoal, body);
  return {
    distanceGoalM: Math.round(distanceM / DISTANCE_GOAL_INCREMENT_M) * DISTANCE_GOAL_INCREMENT_M,
    calorieGoal: Math.round(kcal),
  };
}
