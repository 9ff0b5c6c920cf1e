import { number, type NumberSchema } from 'yup';

import { createFormatter } from '../format/formatter';
import { getDecimalSeparator } from '../format/number-formatter';
import type { LocaleSettings, UnitSystem } from '../locale';
import {
  type FieldResult,
  formatEditableNumber,
  getEditableValue,
  getFieldRule,
  type NumericField,
  parseFieldText,
} from './fields';
import { EMPTY_HEIGHT_MESSAGE, formatHeightText, type HeightText, parseHeightText } from './height';

/**
 * Converts between the text of a form and values in storage units. Pass the value being edited as
 * `currentValue`: it is returned exactly when the user leaves its rounded text unchanged.
 */
export interface InputRules {
  parseField(field: NumericField, text: string, currentValue?: number): FieldResult;
  /** A yup schema that casts a string to a number in storage units. */
  createFieldSchema(field: NumericField, currentValue?: number): NumberSchema<number>;
  /** The text with which an input starts when it edits `storedValue`. */
  formatFieldText(field: NumericField, storedValue: number): string;
  parseHeight(text: HeightText, currentValue?: number): FieldResult;
  /** A yup schema that casts a `HeightText` to centimeters. */
  createHeightSchema(currentValue?: number): NumberSchema<number>;
  formatHeightText(heightCm: number): HeightText;
}

/** A rejected text is cast to NaN, which yup reports as a type error. */
function createSchema<Text>(
  parseText: (text: Text) => FieldResult,
  emptyMessage: string,
): NumberSchema<number> {
  return number()
    .transform((_castValue, text: Text) => {
      const result = parseText(text);
      return 'value' in result ? result.value : NaN;
    })
    .typeError(({ originalValue }) => {
      const result = parseText(originalValue);
      return 'message' in result ? result.message : undefined;
    })
    .required(emptyMessage);
}

export function createInputRules(locale: LocaleSettings, units: UnitSystem): InputRules {
  const formatter = createFormatter(locale, units);
  const decimalSeparator = getDecimalSeparator(locale.languageTag);

  function parseField(field: NumericField, text: string, currentValue?: number): FieldResult {
    return parseFieldText(text, getFieldRule(field, formatter), decimalSeparator, currentValue);
  }

  function formatFieldText(field: NumericField, storedValue: number): string {
    const rule = getFieldRule(field, formatter);
    return formatEditableNumber(getEditableValue(storedValue, rule), rule.unit, decimalSeparator);
  }

  function parseHeight(text: HeightText, currentValue?: number): FieldResult {
    return parseHeightText(text, { formatter, decimalSeparator }, currentValue);
  }

  return {
    parseField,
    formatFieldText,
    parseHeight,
    formatHeightText: (heightCm) => formatHeightText(heightCm, decimalSeparator),
    createFieldSchema: (field, currentValue) =>
      createSchema(
        (text: string) => parseField(field, text, currentValue),
        getFieldRule(field, formatter).emptyMessage,
      ),
    createHeightSchema: (currentValue) =>
      createSchema((text: HeightText) => parseHeight(text, currentValue), EMPTY_HEIGHT_MESSAGE),
  };
}
