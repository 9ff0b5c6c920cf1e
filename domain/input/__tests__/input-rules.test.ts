import { yupResolver } from '@hookform/resolvers/yup';
import fc from 'fast-check';
import { object } from 'yup';

import { createFormatter } from '../../format/formatter';
import { UNIT_SYSTEMS } from '../../locale';
import { EMPTY_HEIGHT_TEXT } from '../height';
import { createInputRules } from '../input-rules';
import { INPUT_LIMITS } from '../limits';

const LANGUAGE_TAGS = [
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'ar-EG',
  'fa-IR',
  'mr-IN',
  'bn-BD',
];

/** Each row: field, units, decimals, minimum and maximum in display units. */
const DISPLAY_LIMITS = [
  ['weightKg', 'metric', 1, [20, 400]],
  ['weightKg', 'imperial', 1, [44.1, 881.8]],
  ['waterEntryMl', 'metric', 0, [1, 3000]],
  ['waterEntryMl', 'imperial', 1, [0.1, 101.4]],
  ['waterGoalMl', 'metric', 0, [250, 10_000]],
  ['waterGoalMl', 'imperial', 1, [8.5, 338.1]],
  ['distanceGoalM', 'metric', 2, [0.1, 150]],
  ['distanceGoalM', 'imperial', 2, [0.06, 93.21]],
  ...UNIT_SYSTEMS.flatMap((units) => [
    ['stepGoal', units, 0, [500, 100_000]],
    ['calorieGoal', units, 0, [5, 25_000]],
    ['ageYears', units, 0, [13, 120]],
  ]),
];

function createLocale(languageTag) {
  return { languageTag, defaultUnits: 'metric', firstWeekday: 1, uses24HourClock: true };
}

function createRules(units, languageTag = 'en-US') {
  return createInputRules(createLocale(languageTag), units);
}

function createHeightText(text) {
  return { ...EMPTY_HEIGHT_TEXT, ...text };
}

const metric = createRules('metric');
const imperial = createRules('imperial');

describe.each(DISPLAY_LIMITS)('%s in %s units', (field, units, digitCount, [min, max]) => {
  const rules = createRules(units);
  const otherRules = units === 'metric' ? imperial : metric;
  const scale = 10 ** digitCount;

  test.each([min, max])('accepts the limit %d and stores it within the metric limits', (limit) => {
    const { value } = rules.parseField(field, String(limit));
    expect(value).toBeGreaterThanOrEqual(INPUT_LIMITS[field].min);
    expect(value).toBeLessThanOrEqual(INPUT_LIMITS[field].max);
  });

  test.each([min - 1 / scale, max + 1 / scale].map((value) => value.toFixed(digitCount)))(
    'rejects %s and names the limits',
    (text) => {
      expect(rules.parseField(field, text).message).toContain(
        `from ${min} to ${max.toLocaleString('en-US')} `,
      );
    },
  );

  test.each([min, max])('keeps the limit %d saveable in the other unit system', (limit) => {
    const { value } = rules.parseField(field, String(limit));
    expect(otherRules.parseField(field, otherRules.formatFieldText(field, value))).toHaveProperty(
      'value',
    );
  });

  test('reads back any typed value unchanged in each locale', () => {
    const scaledValues = fc.integer({ min: Math.round(min * scale), max: Math.round(max * scale) });
    fc.assert(
      fc.property(fc.constantFrom(...LANGUAGE_TAGS), scaledValues, (languageTag, scaledValue) => {
        const localeRules = createRules(units, languageTag);
        const { value } = localeRules.parseField(
          field,
          (scaledValue / scale).toLocaleString(languageTag),
        );
        expect(Number(localeRules.formatFieldText(field, value).replace(',', '.'))).toBe(
          scaledValue / scale,
        );
      }),
    );
  });

  test('keeps any stored value when its text is saved unedited', () => {
    fc.assert(
      fc.property(fc.integer(INPUT_LIMITS[field]), (value) => {
        expect(rules.parseField(field, rules.formatFieldText(field, value), value)).toEqual({
          value,
        });
      }),
    );
  });
});

test('field case 17: 135 lb is 135.0 lb after ten unit switches, each followed by a save', () => {
  let weightKg = imperial.createFieldSchema('weightKg').validateSync('135');
  for (let switchIndex = 0; switchIndex < 10; switchIndex += 1) {
    const rules = switchIndex % 2 === 0 ? metric : imperial;
    weightKg = rules
      .createFieldSchema('weightKg', weightKg)
      .validateSync(rules.formatFieldText('weightKg', weightKg));
  }
  expect(createFormatter(createLocale('en-US'), 'imperial').formatMetric('weight', weightKg)).toBe(
    '135.0 lb',
  );
});

test.each(LANGUAGE_TAGS)(
  'field case 18: "93,5" is 93.5 kg and "8,000" is 8,000 steps in %s',
  (languageTag) => {
    const rules = createRules('metric', languageTag);
    expect(rules.parseField('weightKg', '93,5')).toEqual({ value: 93.5 });
    expect(rules.parseField('stepGoal', '8,000')).toEqual({ value: 8000 });
  },
);

test('writes editable text with the decimal separator of the locale', () => {
  expect(createRules('metric', 'de-DE').formatFieldText('weightKg', 70)).toBe('70,0');
});

test.each([
  ['weightKg', '', 'Please enter a weight.'],
  ['weightKg', '-135', 'Please enter a weight from 44.1 to 881.8 lb.'],
  ['weightKg', '70 kg', 'Please use digits only, in pounds.'],
  ['weightKg', '135.25', 'Please round to 1 decimal place.'],
  ['stepGoal', '8000.5', 'Please use a whole number of steps.'],
  ['stepGoal', '80,00', 'That number is unclear. Please check its commas, dots and spaces.'],
  ['stepGoal', '8'.repeat(40), 'That’s too long. Please enter just the number.'],
])('explains why %s %j is rejected', (field, text, message) => {
  expect(imperial.parseField(field, text)).toEqual({ message });
});

describe('height', () => {
  test.each([
    ['metric', { centimeters: '100' }, 100],
    ['metric', { centimeters: '250 cm' }, 250],
    ['imperial', { feet: '3', inches: '3.4' }, 100.076],
    ['imperial', { feet: '8', inches: '2.4' }, 249.936],
    ['imperial', { feet: '6' }, 182.88],
    ['imperial', { feet: '5’', inches: '7”' }, 170.18],
  ])('reads %s %j as %d cm', (units, text, expectedCm) => {
    expect(createRules(units).parseHeight(createHeightText(text)).value).toBeCloseTo(expectedCm);
  });

  test.each([
    ['metric', { centimeters: '99.9' }, 'from 100 cm to 250 cm'],
    ['metric', { centimeters: '250.1' }, 'from 100 cm to 250 cm'],
    ['imperial', { feet: '3', inches: '3.3' }, 'from 3 ft 3.4 in to 8 ft 2.4 in'],
    ['imperial', { feet: '8', inches: '2.5' }, 'from 3 ft 3.4 in to 8 ft 2.4 in'],
    ['imperial', { feet: '5', inches: '12' }, 'inches under 12'],
    ['imperial', { feet: '5.7' }, 'whole number of feet'],
    ['imperial', { inches: '7' }, 'Please enter a height.'],
  ])('rejects %s %j', (units, text, expected) => {
    expect(createRules(units).parseHeight(createHeightText(text)).message).toContain(expected);
  });

  test.each([100, 170, 250])('keeps %d cm when it is saved unedited in imperial units', (value) => {
    expect(imperial.parseHeight(imperial.formatHeightText(value), value)).toEqual({ value });
  });

  test('reads back any typed feet and inches unchanged', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 4, max: 7 }),
        fc.integer({ min: 0, max: 119 }),
        (feet, inchTenths) => {
          const text = { feet: String(feet), inches: String(inchTenths / 10) };
          const { value } = imperial.parseHeight(createHeightText(text));
          expect(imperial.formatHeightText(value)).toMatchObject(text);
        },
      ),
    );
  });
});

describe('with yupResolver', () => {
  const resolveForm = yupResolver(
    object({
      weightKg: metric.createFieldSchema('weightKg'),
      heightCm: metric.createHeightSchema(),
    }),
  );

  test('submits numbers in storage units', async () => {
    const form = { weightKg: '93,5', heightCm: createHeightText({ centimeters: '170' }) };
    const { values } = await resolveForm(form, undefined, { fields: {} });
    expect(values).toEqual({ weightKg: 93.5, heightCm: 170 });
  });

  test('reports the message of each rejected field', async () => {
    const { errors } = await resolveForm(
      { weightKg: '19', heightCm: EMPTY_HEIGHT_TEXT },
      undefined,
      { fields: {} },
    );
    expect(errors).toMatchObject({
      weightKg: { message: 'Please enter a weight from 20 to 400 kg.' },
      heightCm: { message: 'Please enter a height.' },
    });
  });
});
