import { computeDefaultGoals } from '../activity/default-goals';
import type { UnitSystem } from '../locale';
import type { Metric } from '../metrics';
import type { BodyMeasurements, DailyGoals } from '../profile';
import { toDisplayValue, toStoredValue } from '../units/conversions';
import { clampToLimits, INPUT_LIMITS } from './limits';

export const GOAL_FIELDS = ['stepGoal', 'distanceGoalM', 'calorieGoal', 'waterGoalMl'] as const;
export type GoalField = (typeof GOAL_FIELDS)[number];

export const DEFAULT_STEP_GOAL = 8000;
export const DEFAULT_WATER_GOAL_ML = 2000;

export const METRIC_BY_GOAL_FIELD: Record<GoalField, Metric> = {
  stepGoal: 'steps',
  distanceGoalM: 'distance',
  calorieGoal: 'calories',
  waterGoalMl: 'water',
};

/** The change of one press of − or +, in display units. */
const INCREMENTS: Record<GoalField, Record<UnitSystem, number>> = {
  stepGoal: { metric: 500, imperial: 500 },
  distanceGoalM: { metric: 0.5, imperial: 0.25 },
  calorieGoal: { metric: 25, imperial: 25 },
  waterGoalMl: { metric: 250, imperial: 8 },
};

/** Returns the next multiple of the field's increment in `direction`, within the field's limits. */
export function getAdjacentGoal(
  field: GoalField,
  storedValue: number,
  direction: 1 | -1,
  units: UnitSystem,
): number {
  const metric = METRIC_BY_GOAL_FIELD[field];
  const increment = INCREMENTS[field][units];
  const position = toDisplayValue(metric, storedValue, units) / increment;
  const multiple = direction === 1 ? Math.floor(position) + 1 : Math.ceil(position) - 1;
  return clampToLimits(toStoredValue(metric, multiple * increment, units), INPUT_LIMITS[field]);
}

/** A change of weight within this ratio does not make a derived calorie goal look edited. */
const CALORIE_TOLERANCE_RATIO = 0.05;

/** Returns whether the distance and calorie goals are still those that the step goal gives. */
export function hasDerivedGoals(profile: DailyGoals & BodyMeasurements): boolean {
  const { distanceGoalM, calorieGoal } = computeDefaultGoals(profile.stepGoal, profile);
  const calorieRatio = Math.abs(profile.calorieGoal - calorieGoal) / calorieGoal;
  return profile.distanceGoalM === distanceGoalM && calorieRatio <= CALORIE_TOLERANCE_RATIO;
}
