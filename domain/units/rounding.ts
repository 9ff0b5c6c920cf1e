/** Exceeds the floating-point error of a unit conversion, so that an exact half rounds up. */
const ROUNDING_TOLERANCE = 1e-7;

/** Rounds `value` half up to `fractionDigits` decimals. */
export function roundToDigits(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.floor(value * scale + 0.5 + ROUNDING_TOLERANCE) / scale;
}
