import type { UnitSystem } from '../locale';
import type { Metric } from '../metrics';
import { convertToUnit, getDisplayUnit, INCH } from './display-units';
import { roundToDigits } from './rounding';

export const INCHES_PER_FOOT = 12;

const QUICK_ADD_AMOUNTS: Record<UnitSystem, number[]> = { metric: [250, 500], imperial: [8, 16] };

export interface FeetAndInches {
  feet: number;
  inches: number;
}

/** Converts `storedValue` (m, ml, kg or a count) to the number that the app shows. */
export function toDisplayValue(metric: Metric, storedValue: number, units: UnitSystem): number {
  return convertToUnit(storedValue, getDisplayUnit(metric, units));
}

/** Converts `displayValue` to the storage unit without rounding, so that sums do not drift. */
export function toStoredValue(metric: Metric, displayValue: number, units: UnitSystem): number {
  return displayValue * getDisplayUnit(metric, units).storedPerUnit;
}

/** Compares the stored `value` and `goal` at display precision. */
export function isGoalMet(metric: Metric, value: number, goal: number, units: UnitSystem): boolean {
  return toDisplayValue(metric, value, units) >= toDisplayValue(metric, goal, units);
}

/** Converts `secPerKm` to seconds per kilometer or per mile. */
export function toDisplayPace(secPerKm: number, units: UnitSystem): number {
  return (secPerKm * toStoredValue('distance', 1, units)) / 1000;
}

export function toFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = convertToUnit(heightCm, INCH);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundToDigits(totalInches % INCHES_PER_FOOT, INCH.fractionDigits),
  };
}

/** Lists the amounts of the water quick-add buttons, smallest first. */
export function listQuickAddAmountsMl(units: UnitSystem): number[] {
  return QUICK_ADD_AMOUNTS[units].map((amount) => toStoredValue('water', amount, units));
}
