import type { DecimalSeparator } from '../format/number-formatter';
import type { DisplayUnit } from '../units/display-units';

export type NumberError =
  'empty' | 'tooLong' | 'negative' | 'notNumeric' | 'ambiguous' | 'tooManyDecimals';
export type ParsedNumber = { value: number } | { error: NumberError };

const MAX_TEXT_LENGTH = 32;

/** The zero of Arabic-Indic, Persian, Devanagari, Bengali, Burmese and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];

/** Spellings accepted in addition to the label and the names of a unit, keyed by its label. */
const UNIT_ALIASES: Record<string, string[]> = {
  kg: ['kgs', 'kilo', 'kilos'],
  lb: ['lbs'],
  km: ['kilometer', 'kilometers'],
  cm: ['centimeter', 'centimeters'],
  ml: ['milliliter', 'milliliters'],
  'fl oz': ['oz', 'ounce', 'ounces'],
  kcal: ['cal'],
  ft: ["'"],
  in: ['"', "''"],
};

/** An integer in groups of three (1,234,567) or in Indian groups (12,34,567). */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Maps digits, separators and quotes to ASCII, and removes invisible direction marks. */
function normalizeText(text: string): string {
  return Array.from(text, toAsciiDigit)
    .join('')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u066b\uff0e\u3002]/g, '.')
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/[\u066c\u2018\u2019\u2032]/g, "'")
    .replace(/[\u201c\u201d\u2033]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function removeUnitSuffix(text: string, unit: DisplayUnit): string {
  const suffixIndex = text.search(/[a-z'"][^\d]*$/);
  if (suffixIndex <= 0) return text;
  const suffix = text.slice(suffixIndex).replace(/[. ]/g, '');
  const names = [
    unit.label,
    unit.singularName,
    unit.pluralName,
    ...(UNIT_ALIASES[unit.label] ?? []),
  ];
  const isUnitName = names.some((name) => name.replace(' ', '') === suffix);
  return isUnitName ? text.slice(0, suffixIndex).trim() : text;
}

function parseDigits(
  text: string,
  fractionDigits: number,
  localeSeparator: DecimalSeparator,
): ParsedNumber {
  // "8.000" is 8000, unless the unit has decimals and "." is the decimal separator of the locale.
  const canBeDecimal = fractionDigits > 0 && text.includes(localeSeparator);
  if (GROUPED_INTEGER.test(text) && !canBeDecimal)
    return { value: Number(text.replace(/\D/g, '')) };

  const [, integer = text, separator = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isValidInteger =
    /^\d*$/.test(integer) || (GROUPED_INTEGER.test(integer) && !integer.includes(separator));
  // "500,00" in an English locale is more likely a mistyped group than a decimal.
  const isMistypedGroup =
    fractionDigits === 0 && separator !== localeSeparator && fraction.length > 1;
  if (!isValidInteger || isMistypedGroup) return { error: 'ambiguous' };
  if (fraction.replace(/0+$/, '').length > fractionDigits) return { error: 'tooManyDecimals' };
  return { value: Number(`${integer.replace(/\D/g, '')}.${fraction}`) };
}

/**
 * Parses `text` as a non-negative quantity of `unit`. Both "." and "," are accepted as the decimal
 * separator; `localeSeparator` decides only when the text could also be a grouped integer.
 */
export function parseNumber(
  text: string,
  unit: DisplayUnit,
  localeSeparator: DecimalSeparator,
): ParsedNumber {
  if (text.trim().length > MAX_TEXT_LENGTH) return { error: 'tooLong' };
  const numberText = removeUnitSuffix(normalizeText(text.trim()), unit);
  if (numberText === '') return { error: 'empty' };
  if (/^[-\u2013\u2212]/.test(numberText)) return { error: 'negative' };
  if (!/\d/.test(numberText) || /[^\d.,' ]/.test(numberText)) return { error: 'notNumeric' };
  return parseDigits(numberText, unit.fractionDigits, localeSeparator);
}
