import { object, type ObjectSchema, string } from 'yup';

import { type BodyMeasurements, type Sex, SEXES } from '../profile';
import type { DateKey } from '../time';
import { EMPTY_HEIGHT_TEXT, type HeightText } from './height';
import type { InputRules } from './input-rules';

export interface BodyValues extends BodyMeasurements {
  ageYears: number;
  sex: Sex;
}

/** The form values of `BodyValues`, as typed. */
export interface BodyText {
  heightCm: HeightText;
  weightKg: string;
  ageYears: string;
  sex: Sex | null;
}

export const EMPTY_BODY_TEXT: BodyText = {
  heightCm: EMPTY_HEIGHT_TEXT,
  weightKg: '',
  ageYears: '',
  sex: null,
};

export function createBodySchema(
  rules: InputRules,
  currentValues: Partial<BodyMeasurements>,
): ObjectSchema<BodyValues> {
  return object({
    heightCm: rules.createHeightSchema(currentValues.heightCm),
    weightKg: rules.createFieldSchema('weightKg', currentValues.weightKg),
    ageYears: rules.createFieldSchema('ageYears'),
    sex: string().oneOf(SEXES).required('Please choose one.'),
  });
}

export function formatBodyText(rules: InputRules, values: BodyValues): BodyText {
  return {
    heightCm: rules.formatHeightText(values.heightCm),
    weightKg: rules.formatFieldText('weightKg', values.weightKg),
    ageYears: rules.formatFieldText('ageYears', values.ageYears),
    sex: values.sex,
  };
}

/** The profile stores no birthday, so the age rises on 1 January. */
export function getAgeYears(birthYear: number, today: DateKey): number {
  return getYear(today) - birthYear;
}

export function getBirthYear(ageYears: number, today: DateKey): number {
  return getYear(today) - ageYears;
}

function getYear(date: DateKey): number {
  return Number(date.slice(0, 4));
}
