import type { UnitSystem } from '../locale';
import type { Metric } from '../metrics';
import { roundToDigits } from './rounding';

export interface DisplayUnit {
  label: string;
  singularName: string;
  pluralName: string;
  /** The size of one display unit in the storage unit (m, ml, kg or cm). */
  storedPerUnit: number;
  fractionDigits: number;
  /** True for "70.0 kg", false for "64 fl oz". */
  hasTrailingZeros: boolean;
}

type UnitOptions = Partial<Omit<DisplayUnit, 'label' | 'singularName'>>;

function defineUnit(label: string, singularName: string, options: UnitOptions = {}): DisplayUnit {
  return {
    label,
    singularName,
    pluralName: `${singularName}s`,
    storedPerUnit: 1,
    fractionDigits: 0,
    hasTrailingZeros: false,
    ...options,
  };
}

const DISTANCE_PRECISION = { fractionDigits: 2, hasTrailingZeros: true };
const WEIGHT_PRECISION = { fractionDigits: 1, hasTrailingZeros: true };

const STEP = defineUnit('steps', 'step');
const KILOCALORIE = defineUnit('kcal', 'calorie');
const MINUTE = defineUnit('min', 'minute');
export const YEAR = defineUnit('years', 'year');
export const CENTIMETER = defineUnit('cm', 'centimetre', { fractionDigits: 1 });
export const FOOT = defineUnit('ft', 'foot', { pluralName: 'feet', storedPerUnit: 30.48 });
export const INCH = defineUnit('in', 'inch', {
  pluralName: 'inches',
  storedPerUnit: 2.54,
  fractionDigits: 1,
});

/** Each imperial factor is the exact legal definition of its unit. */
const METRIC_UNITS: Record<Metric, Record<UnitSystem, DisplayUnit>> = {
  steps: { metric: STEP, imperial: STEP },
  distance: {
    metric: defineUnit('km', 'kilometre', { storedPerUnit: 1000, ...DISTANCE_PRECISION }),
    imperial: defineUnit('mi', 'mile', { storedPerUnit: 1609.344, ...DISTANCE_PRECISION }),
  },
  calories: { metric: KILOCALORIE, imperial: KILOCALORIE },
  water: {
    metric: defineUnit('ml', 'millilitre'),
    imperial: defineUnit('fl oz', 'fluid ounce', {
      storedPerUnit: 29.5735295625,
      fractionDigits: 1,
    }),
  },
  weight: {
    metric: defineUnit('kg', 'kilogram', WEIGHT_PRECISION),
    imperial: defineUnit('lb', 'pound', { storedPerUnit: 0.45359237, ...WEIGHT_PRECISION }),
  },
  activeMinutes: { metric: MINUTE, imperial: MINUTE },
};

export function getDisplayUnit(metric: Metric, units: UnitSystem): DisplayUnit {
  return METRIC_UNITS[metric][units];
}

/** Converts `storedValue` to `unit`, rounded to the precision that the app shows. */
export function convertToUnit(storedValue: number, unit: DisplayUnit): number {
  return roundToDigits(storedValue / unit.storedPerUnit, unit.fractionDigits);
}
