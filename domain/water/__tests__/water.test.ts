import fc from 'fast-check';

import { createInputRules } from '@/domain/input/input-rules';
import { UNIT_SYSTEMS } from '@/domain/locale';
import { toDisplayValue } from '@/domain/units/conversions';

import { createEntrySchema } from '../entry-schema';
import { getEditedEntryTimeMs, getNewEntryTimeMs } from '../water-entry';
import { getRemainingMl, isWaterGoalMet } from '../water-progress';

const toMs = (localTime) => new Date(localTime).getTime();
const NOW_MS = toMs('2027-01-10T12:30:45');

test('a new entry on an earlier day has the current clock time', () => {
  expect(getNewEntryTimeMs('2027-01-08', NOW_MS)).toBe(toMs('2027-01-08T12:30'));
});

test('an unchanged clock time keeps the seconds of an entry', () => {
  expect(getEditedEntryTimeMs({ date: '2027-01-10', atMs: NOW_MS }, '12:30')).toBe(NOW_MS);
});

test('a changed clock time stays on the date of the entry', () => {
  const atMs = getEditedEntryTimeMs({ date: '2027-01-09', atMs: NOW_MS }, '23:15');

  expect(atMs).toBe(toMs('2027-01-09T23:15'));
});

test('a time in the future is rejected', () => {
  const rules = createInputRules({ languageTag: 'en-GB' }, 'metric');
  const schema = createEntrySchema(rules, { date: '2027-01-10', atMs: NOW_MS }, () => NOW_MS);

  expect(() => schema.validateSync({ ml: '250', clockTime: '12:31' })).toThrow(
    'Please choose a time that has already passed.',
  );
});

test('the displayed remainder is zero exactly when the goal is met', () => {
  const offsets = fc.double({ min: -5, max: 5, noNaN: true });

  fc.assert(
    fc.property(offsets, fc.constantFrom(...UNIT_SYSTEMS), (offsetMl, units) => {
      const progress = { totalMl: 2000 + offsetMl, goalMl: 2000 };
      const remainder = toDisplayValue('water', getRemainingMl(progress, units), units);

      expect(remainder === 0).toBe(isWaterGoalMet(progress, units));
    }),
    { seed: 1 },
  );
});
