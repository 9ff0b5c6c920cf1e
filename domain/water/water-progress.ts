import type { UnitSystem } from '../locale';
import { isGoalMet, toDisplayValue, toStoredValue } from '../units/conversions';

export interface WaterProgress {
  totalMl: number;
  goalMl: number;
}

export function isWaterGoalMet({ totalMl, goalMl }: WaterProgress, units: UnitSystem): boolean {
  return isGoalMet('water', totalMl, goalMl, units);
}

/** Subtracts at display precision, so that the displayed total and remainder add up to the goal. */
export function getRemainingMl({ totalMl, goalMl }: WaterProgress, units: UnitSystem): number {
  const remainder =
    toDisplayValue('water', goalMl, units) - toDisplayValue('water', totalMl, units);
  return toStoredValue('water', Math.max(0, remainder), units);
}
