import fc from 'fast-check';

import { getDisplayUnit } from '../../units/display-units';
import { parseNumber } from '../number-parser';

const KILOGRAM = getDisplayUnit('weight', 'metric');
const STEP = getDisplayUnit('steps', 'metric');

describe.each(['.', ','])('with the locale separator "%s"', (separator) => {
  test.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    ['93,50', 93.5],
    ['  70 ', 70],
    ['70 kg', 70],
    ['70.5KG', 70.5],
    ['70 kgs.', 70],
    ['.5', 0.5],
    ['70.', 70],
    ['070', 70],
    ['٩٣٫٥', 93.5],
    ['۹۳٫۵', 93.5],
    ['९३.५', 93.5],
    ['၉၃.၅', 93.5],
    ['９３．５', 93.5],
    ['\u200f70', 70],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
  ])('reads the weight %j as %d', (text, value) => {
    expect(parseNumber(text, KILOGRAM, separator)).toEqual({ value });
  });

  test.each([
    ['8,000', 8000],
    ['8.000', 8000],
    ['8 000', 8000],
    ['8\u00a0000', 8000],
    ['8\u202f000', 8000],
    ["8'000", 8000],
    ['8’000', 8000],
    ['1,00,000', 100_000],
    ['٨٬٠٠٠', 8000],
    ['8,000 steps', 8000],
    ['8000.0', 8000],
    ['8,000.', 8000],
  ])('reads the step count %j as %d', (text, value) => {
    expect(parseNumber(text, STEP, separator)).toEqual({ value });
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-70', 'negative'],
    ['−70', 'negative'],
    ['7e1', 'notNumeric'],
    ['0x46', 'notNumeric'],
    ['70²', 'notNumeric'],
    ['154 lb', 'notNumeric'],
    ['kg', 'notNumeric'],
    ['.', 'notNumeric'],
    ['Infinity', 'notNumeric'],
    ['70.25', 'tooManyDecimals'],
    ['70 5', 'ambiguous'],
    ['7,0.5', 'ambiguous'],
    ['70..5', 'ambiguous'],
    ['1.234.5', 'ambiguous'],
    ['7'.repeat(33), 'tooLong'],
  ])('rejects the weight %j as %s', (text, error) => {
    expect(parseNumber(text, KILOGRAM, separator)).toEqual({ error });
  });

  test('returns an error or a finite number for any text', () => {
    const character = fc.constantFrom(..."0159.,' -ekg");
    fc.assert(
      fc.property(fc.string({ unit: character }), (text) => {
        const result = parseNumber(text, KILOGRAM, separator);
        expect('error' in result || Number.isFinite(result.value)).toBe(true);
      }),
    );
  });
});

test.each([
  ['.', 70.5],
  [',', 70_500],
])('resolves "70.500" by the locale separator "%s"', (separator, value) => {
  expect(parseNumber('70.500', KILOGRAM, separator)).toEqual({ value });
});

test('rejects an incomplete group in a whole number', () => {
  expect(parseNumber('500,00', STEP, '.')).toEqual({ error: 'ambiguous' });
});
