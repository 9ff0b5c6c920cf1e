import type { Formatter } from '../format/formatter';
import type { DecimalSeparator } from '../format/number-formatter';
import { INCHES_PER_FOOT, toFeetAndInches } from '../units/conversions';
import { CENTIMETER, convertToUnit, FOOT, INCH } from '../units/display-units';
import { roundToDigits } from '../units/rounding';
import {
  type FieldResult,
  type FieldRule,
  formatEditableNumber,
  getErrorMessage,
  type InputContext,
  parseFieldText,
  validateDisplayValue,
} from './fields';
import { INPUT_LIMITS } from './limits';
import { parseNumber } from './number-parser';

/** The form value of a height. Only the text boxes of the active unit system are read. */
export interface HeightText {
  centimeters: string;
  feet: string;
  inches: string;
}

export const EMPTY_HEIGHT_TEXT: HeightText = { centimeters: '', feet: '', inches: '' };
export const EMPTY_HEIGHT_MESSAGE = 'Please enter a height.';

function getHeightRule({ units, formatHeight }: Formatter): FieldRule {
  const { min, max } = INPUT_LIMITS.heightCm;
  return {
    unit: units === 'metric' ? CENTIMETER : INCH,
    storedLimits: INPUT_LIMITS.heightCm,
    emptyMessage: EMPTY_HEIGHT_MESSAGE,
    rangeMessage: `Please enter a height from ${formatHeight(min)} to ${formatHeight(max)}.`,
  };
}

export function parseHeightText(
  text: HeightText,
  { formatter, decimalSeparator }: InputContext,
  currentHeightCm?: number,
): FieldResult {
  const rule = getHeightRule(formatter);
  if (formatter.units === 'metric') {
    return parseFieldText(text.centimeters, rule, decimalSeparator, currentHeightCm);
  }

  const feet = parseNumber(text.feet, FOOT, decimalSeparator);
  if ('error' in feet) return { message: getErrorMessage(feet.error, { ...rule, unit: FOOT }) };
  const inches = parseNumber(text.inches.trim() || '0', INCH, decimalSeparator);
  if ('error' in inches) return { message: getErrorMessage(inches.error, rule) };
  if (inches.value >= INCHES_PER_FOOT) return { message: 'Please keep the inches under 12.' };

  const totalInches = roundToDigits(
    feet.value * INCHES_PER_FOOT + inches.value,
    INCH.fractionDigits,
  );
  return validateDisplayValue(totalInches, rule, currentHeightCm);
}

export function formatHeightText(heightCm: number, decimalSeparator: DecimalSeparator): HeightText {
  const centimeters = convertToUnit(heightCm, CENTIMETER);
  const { feet, inches } = toFeetAndInches(heightCm);
  return {
    centimeters: formatEditableNumber(centimeters, CENTIMETER, decimalSeparator),
    feet: formatEditableNumber(feet, FOOT, decimalSeparator),
    inches: formatEditableNumber(inches, INCH, decimalSeparator),
  };
}
