import type { LocaleSettings, UnitSystem } from '../locale';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createDurationFormatter, type DurationFormatter } from './duration-formatter';
import { createMeasurementFormatter, type MeasurementFormatter } from './measurement-formatter';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';
import { createPaceFormatter, type PaceFormatter } from './pace-formatter';

export interface Formatter
  extends NumberFormatter, MeasurementFormatter, DurationFormatter, PaceFormatter, DateFormatter {
  units: UnitSystem;
}

/** The result caches its Intl instances: reuse it until `locale` or `units` changes. */
export function createFormatter(locale: LocaleSettings, units: UnitSystem): Formatter {
  const numbers = createNumberFormatter(locale.languageTag);
  const durations = createDurationFormatter(numbers);
  return {
    units,
    ...numbers,
    ...durations,
    ...createMeasurementFormatter(numbers, units),
    ...createPaceFormatter(durations, units),
    ...createDateFormatter(locale),
  };
}
