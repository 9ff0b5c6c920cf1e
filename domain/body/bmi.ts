import type { BodyMeasurements } from '../profile';
import { roundToDigits } from '../units/rounding';

export type BmiCategory = 'under' | 'normal' | 'over' | 'obese';

export const BMI_FRACTION_DIGITS = 1;

/** The lowest BMI of each category above `under`. */
export const BMI_THRESHOLDS = { normal: 18.5, over: 25, obese: 30 } as const;

/** Returns the body mass index, rounded to 1 decimal. */
export function calculateBmi({ weightKg, heightCm }: BodyMeasurements): number {
  return roundToDigits(weightKg / (heightCm / 100) ** 2, BMI_FRACTION_DIGITS);
}

/** Returns the category of `bmi` after rounding, so that it agrees with the displayed value. */
export function getBmiCategory(bmi: number): BmiCategory {
  const roundedBmi = roundToDigits(bmi, BMI_FRACTION_DIGITS);
  if (roundedBmi < BMI_THRESHOLDS.normal) return 'under';
  if (roundedBmi < BMI_THRESHOLDS.over) return 'normal';
  if (roundedBmi < BMI_THRESHOLDS.obese) return 'over';
  return 'obese';
}
