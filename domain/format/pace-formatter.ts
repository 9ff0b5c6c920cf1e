import type { UnitSystem } from '../locale';
import { toDisplayPace } from '../units/conversions';
import { getDisplayUnit } from '../units/display-units';
import type { DurationFormatter } from './duration-formatter';
import type { MeasurementParts } from './measurement-formatter';

/** The pace is unknown when `secPerKm` is null, not finite or not positive. */
export interface PaceFormatter {
  /** `{ value: "11:42", unit: "/km" }`. The value is a dash when the pace is unknown. */
  formatPaceParts(secPerKm: number | null): MeasurementParts;
  /** "11:42 /km". */
  formatPace(secPerKm: number | null): string;
  /** "11 minutes 42 seconds per kilometre", or "not available". */
  formatSpokenPace(secPerKm: number | null): string;
}

export function createPaceFormatter(
  durations: DurationFormatter,
  units: UnitSystem,
): PaceFormatter {
  const distanceUnit = getDisplayUnit('distance', units);

  function getPaceSec(secPerKm: number | null): number | null {
    if (secPerKm === null || !Number.isFinite(secPerKm) || secPerKm <= 0) return null;
    return Math.round(toDisplayPace(secPerKm, units));
  }

  function formatPaceParts(secPerKm: number | null): MeasurementParts {
    const paceSec = getPaceSec(secPerKm);
    return {
      value: paceSec === null ? '–' : durations.formatTimer(paceSec),
      unit: `/${distanceUnit.label}`,
    };
  }

  function formatPace(secPerKm: number | null): string {
    const { value, unit } = formatPaceParts(secPerKm);
    return `${value} ${unit}`;
  }

  function formatSpokenPace(secPerKm: number | null): string {
    const paceSec = getPaceSec(secPerKm);
    if (paceSec === null) return 'not available';
    return `${durations.formatSpokenTimer(paceSec)} per ${distanceUnit.singularName}`;
  }

  return { formatPaceParts, formatPace, formatSpokenPace };
}
