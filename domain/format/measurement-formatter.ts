import { BMI_FRACTION_DIGITS } from '../body/bmi';
import type { UnitSystem } from '../locale';
import type { Metric } from '../metrics';
import { toDisplayValue, toFeetAndInches } from '../units/conversions';
import {
  CENTIMETER,
  convertToUnit,
  type DisplayUnit,
  FOOT,
  getDisplayUnit,
  INCH,
} from '../units/display-units';
import type { NumberFormatter } from './number-formatter';

/** A figure and its unit label, for screens that style the two differently. */
export interface MeasurementParts {
  value: string;
  unit: string;
}

/** Each `storedValue` is in the storage unit of its metric: m, ml, kg, kcal, minutes or steps. */
export interface MeasurementFormatter {
  /** `{ value: "3.11", unit: "mi" }`. */
  formatMetricParts(metric: Metric, storedValue: number): MeasurementParts;
  /** "3.11 mi", "70.0 kg", "64 fl oz" or "8,000 steps". */
  formatMetric(metric: Metric, storedValue: number): string;
  /** "3.11 miles" or "70 kilograms". */
  formatSpokenMetric(metric: Metric, storedValue: number): string;
  /** A chart label without a unit: "8.4k". */
  formatCompactMetric(metric: Metric, storedValue: number): string;
  /** "170 cm" or "5 ft 7 in". */
  formatHeight(heightCm: number): string;
  /** "24.2". */
  formatBmi(bmi: number): string;
}

export function createMeasurementFormatter(
  numbers: NumberFormatter,
  units: UnitSystem,
): MeasurementFormatter {
  function formatValue(displayValue: number, unit: DisplayUnit): string {
    return unit.hasTrailingZeros
      ? numbers.formatNumber(displayValue, unit.fractionDigits)
      : numbers.formatTrimmedNumber(displayValue, unit.fractionDigits);
  }

  function formatMetricParts(metric: Metric, storedValue: number): MeasurementParts {
    const unit = getDisplayUnit(metric, units);
    const displayValue = convertToUnit(storedValue, unit);
    const isSingleStep = metric === 'steps' && displayValue === 1;
    return {
      value: formatValue(displayValue, unit),
      unit: isSingleStep ? unit.singularName : unit.label,
    };
  }

  function formatMetric(metric: Metric, storedValue: number): string {
    const { value, unit } = formatMetricParts(metric, storedValue);
    return `${value} ${unit}`;
  }

  function formatSpokenMetric(metric: Metric, storedValue: number): string {
    const unit = getDisplayUnit(metric, units);
    const displayValue = convertToUnit(storedValue, unit);
    const unitName = displayValue === 1 ? unit.singularName : unit.pluralName;
    return `${numbers.formatTrimmedNumber(displayValue, unit.fractionDigits)} ${unitName}`;
  }

  function formatHeight(heightCm: number): string {
    if (units === 'metric') return `${formatValue(heightCm, CENTIMETER)} ${CENTIMETER.label}`;
    const { feet, inches } = toFeetAndInches(heightCm);
    return `${formatValue(feet, FOOT)} ${FOOT.label} ${formatValue(inches, INCH)} ${INCH.label}`;
  }

  return {
    formatMetricParts,
    formatMetric,
    formatSpokenMetric,
    formatHeight,
    formatCompactMetric: (metric, storedValue) =>
      numbers.formatCompactNumber(toDisplayValue(metric, storedValue, units)),
    formatBmi: (bmi) => numbers.formatNumber(bmi, BMI_FRACTION_DIGITS),
  };
}
