import { countDaysBetween } from '../date-keys';
import type { UnitSystem } from '../locale';
import { type DateRange, shiftDate } from '../reports/periods';
import type { DateKey } from '../time';
import { toDisplayValue, toStoredValue } from '../units/conversions';
import type { DatedWeight } from './weight-entry';

export type WeightRange = 'month' | 'quarter' | 'year' | 'all';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
/** Weights cover a range when the first of them lies within this leading fraction of it. */
const COVERAGE_TOLERANCE = 0.25;

/** Returns the dates that `range` covers. `all` starts at `firstEntryDate`, but spans a month. */
export function getWeightDateRange(
  range: WeightRange,
  today: DateKey,
  firstEntryDate: DateKey | null,
): DateRange {
  const firstDate = shiftDate(today, 'month', -MONTH_COUNTS[range === 'all' ? 'month' : range]);
  const isExtended = range === 'all' && firstEntryDate !== null && firstEntryDate < firstDate;
  return { firstDate: isExtended ? firstEntryDate : firstDate, lastDate: today };
}

/** Returns `toKg` minus `fromKg` after rounding both, so that it agrees with the displayed values. */
export function calculateWeightChangeKg(fromKg: number, toKg: number, units: UnitSystem): number {
  const change = toDisplayValue('weight', toKg, units) - toDisplayValue('weight', fromKg, units);
  return toStoredValue('weight', change, units);
}

export function isRangeCovered(
  { firstDate, lastDate }: DateRange,
  firstWeight: DatedWeight,
): boolean {
  const gapDays = countDaysBetween(firstDate, firstWeight.date);
  return gapDays <= countDaysBetween(firstDate, lastDate) * COVERAGE_TOLERANCE;
}
