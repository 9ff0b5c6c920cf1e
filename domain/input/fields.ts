import type { Formatter } from '../format/formatter';
import type { DecimalSeparator } from '../format/number-formatter';
import type { UnitSystem } from '../locale';
import type { Metric } from '../metrics';
import { convertToUnit, type DisplayUnit, getDisplayUnit, YEAR } from '../units/display-units';
import { clampToLimits, INPUT_LIMITS, type Limits } from './limits';
import { type NumberError, parseNumber } from './number-parser';

/** An input with one text box. Height has two in imperial units, and its own functions. */
export type NumericField = Exclude<keyof typeof INPUT_LIMITS, 'heightCm'>;

/** A value in storage units, or the message to show beside the input. */
export type FieldResult = { value: number } | { message: string };

export interface InputContext {
  formatter: Formatter;
  decimalSeparator: DecimalSeparator;
}

export interface FieldRule {
  unit: DisplayUnit;
  storedLimits: Limits;
  emptyMessage: string;
  rangeMessage: string;
}

const FIELDS: Record<NumericField, { metric: Metric | null; noun: string }> = {
  weightKg: { metric: 'weight', noun: 'a weight' },
  ageYears: { metric: null, noun: 'an age' },
  waterEntryMl: { metric: 'water', noun: 'an amount' },
  waterGoalMl: { metric: 'water', noun: 'a goal' },
  stepGoal: { metric: 'steps', noun: 'a goal' },
  distanceGoalM: { metric: 'distance', noun: 'a goal' },
  calorieGoal: { metric: 'calories', noun: 'a goal' },
};

export function getFieldUnit(field: NumericField, units: UnitSystem): DisplayUnit {
  const { metric } = FIELDS[field];
  return metric === null ? YEAR : getDisplayUnit(metric, units);
}

/** Rounds `storedLimits` to the precision of `unit`, but never to zero (1 ml in fl oz). */
function getDisplayLimits(storedLimits: Limits, unit: DisplayUnit): Limits {
  return {
    min: Math.max(convertToUnit(storedLimits.min, unit), 1 / 10 ** unit.fractionDigits),
    max: convertToUnit(storedLimits.max, unit),
  };
}

export function getFieldRule(field: NumericField, formatter: Formatter): FieldRule {
  const { noun } = FIELDS[field];
  const unit = getFieldUnit(field, formatter.units);
  const storedLimits = INPUT_LIMITS[field];
  const { min, max } = getDisplayLimits(storedLimits, unit);
  const minText = formatter.formatTrimmedNumber(min, unit.fractionDigits);
  const maxText = formatter.formatTrimmedNumber(max, unit.fractionDigits);
  return {
    unit,
    storedLimits,
    emptyMessage: `Please enter ${noun}.`,
    rangeMessage: `Please enter ${noun} from ${minText} to ${maxText} ${unit.label}.`,
  };
}

function getDecimalsMessage({ fractionDigits, pluralName }: DisplayUnit): string {
  if (fractionDigits === 0) return `Please use a whole number of ${pluralName}.`;
  return `Please round to ${fractionDigits} decimal ${fractionDigits === 1 ? 'place' : 'places'}.`;
}

export function getErrorMessage(error: NumberError, rule: FieldRule): string {
  const messages: Record<NumberError, string> = {
    empty: rule.emptyMessage,
    negative: rule.rangeMessage,
    tooLong: 'That’s too long. Please enter just the number.',
    notNumeric: `Please use digits only, in ${rule.unit.pluralName}.`,
    ambiguous: 'That number is unclear. Please check its commas, dots and spaces.',
    tooManyDecimals: getDecimalsMessage(rule.unit),
  };
  return messages[error];
}

/** Returns the display value with which an input starts when it edits `storedValue`. */
export function getEditableValue(storedValue: number, rule: FieldRule): number {
  const displayLimits = getDisplayLimits(rule.storedLimits, rule.unit);
  return clampToLimits(convertToUnit(storedValue, rule.unit), displayLimits);
}

/**
 * Checks `displayValue` against the limits and converts it to storage units. An unedited value
 * returns `currentValue` itself, so that saving 2,000 ml as "67.6" fl oz does not store 1,999 ml.
 */
export function validateDisplayValue(
  displayValue: number,
  rule: FieldRule,
  currentValue?: number,
): FieldResult {
  const { min, max } = getDisplayLimits(rule.storedLimits, rule.unit);
  if (displayValue < min || displayValue > max) return { message: rule.rangeMessage };
  const isUnedited =
    currentValue !== undefined && displayValue === getEditableValue(currentValue, rule);
  const storedValue = isUnedited ? currentValue : displayValue * rule.unit.storedPerUnit;
  // A rounded imperial limit can lie just outside the metric one; both display identically.
  return { value: clampToLimits(storedValue, rule.storedLimits) };
}

export function parseFieldText(
  text: string,
  rule: FieldRule,
  decimalSeparator: DecimalSeparator,
  currentValue?: number,
): FieldResult {
  const parsed = parseNumber(text, rule.unit, decimalSeparator);
  if ('error' in parsed) return { message: getErrorMessage(parsed.error, rule) };
  return validateDisplayValue(parsed.value, rule, currentValue);
}

/** Omits group separators, which become misplaced as soon as a digit is added or deleted. */
export function formatEditableNumber(
  displayValue: number,
  unit: DisplayUnit,
  decimalSeparator: DecimalSeparator,
): string {
  const text = unit.hasTrailingZeros
    ? displayValue.toFixed(unit.fractionDigits)
    : String(displayValue);
  return text.replace('.', decimalSeparator);
}
