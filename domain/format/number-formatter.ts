import { memoizeByKey } from '../memoize';
import { roundToDigits } from '../units/rounding';

export type DecimalSeparator = '.' | ',';

export interface NumberFormatter {
  /** "8,000", or "5.60" when `fractionDigits` is 2. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** Omits trailing zeros: "16.9" or "64" when `maxFractionDigits` is 1. */
  formatTrimmedNumber(value: number, maxFractionDigits: number): string;
  /** "950", "4.4", "8.4k", "245k" or "1.2M". */
  formatCompactNumber(value: number): string;
  /** "12%" when `ratio` is 0.12. */
  formatPercent(ratio: number): string;
  /** "1 day" or "5 days". `pluralNoun` defaults to `singularNoun` followed by "s". */
  formatCount(count: number, singularNoun: string, pluralNoun?: string): string;
}

/** A locale with another separator, such as Arabic, gets the dot. */
export function getDecimalSeparator(languageTag: string): DecimalSeparator {
  return new Intl.NumberFormat(languageTag).format(0.5).includes(',') ? ',' : '.';
}

/** Values are rounded before they reach Intl, so that every platform agrees with `isGoalMet`. */
export function createNumberFormatter(languageTag: string): NumberFormatter {
  const getFixedFormat = memoizeByKey(
    (digitCount: number) =>
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  const defaultFormat = new Intl.NumberFormat(languageTag);
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });

  function formatNumber(value: number, fractionDigits = 0): string {
    return getFixedFormat(fractionDigits).format(roundToDigits(value, fractionDigits));
  }

  function formatTrimmedNumber(value: number, maxFractionDigits: number): string {
    return defaultFormat.format(roundToDigits(value, maxFractionDigits));
  }

  // Hermes on iOS does not support the compact notation of Intl.NumberFormat.
  function formatCompactNumber(value: number): string {
    if (roundToDigits(value, 1) < 1000) return formatTrimmedNumber(value, 1);
    const thousands = value / 1000;
    if (roundToDigits(thousands, 1) < 100) return `${formatNumber(thousands, 1)}k`;
    if (roundToDigits(thousands, 0) < 1000) return `${formatNumber(thousands)}k`;
    return `${formatNumber(thousands / 1000, 1)}M`;
  }

  return {
    formatNumber,
    formatTrimmedNumber,
    formatCompactNumber,
    formatPercent: (ratio) => percentFormat.format(roundToDigits(ratio, 2)),
    formatCount: (count, singularNoun, pluralNoun = `${singularNoun}s`) =>
      `${formatNumber(count)} ${roundToDigits(count, 0) === 1 ? singularNoun : pluralNoun}`,
  };
}
