import fc from 'fast-check';

import { EMPTY_BODY_TEXT } from '@/domain/input/body-form';

import {
  createOnboardingState,
  getBodyValues,
  getGoalsSchema,
  reduceOnboarding,
} from '../onboarding-state';

function reduceAll(defaultUnits, actions) {
  const locale = { languageTag: 'en-GB', defaultUnits, firstWeekday: 1, uses24HourClock: true };
  return actions.reduce(reduceOnboarding, createOnboardingState(locale));
}

const chooseUnits = (units) => ({ type: 'unitsChosen', units });
const editBody = (text) => ({
  type: 'bodyEdited',
  text: { ...EMPTY_BODY_TEXT, ageYears: '37', sex: 'other', ...text },
});

test('the units default to those of the locale', () => {
  expect(reduceAll('imperial', []).units).toBe('imperial');
});

test('the default goals are the same in imperial units', () => {
  const state = reduceAll('imperial', []);

  expect(getGoalsSchema(state).validateSync(state.goalsText)).toEqual({
    stepGoal: 8000,
    waterGoalMl: 2000,
  });
});

test('completing the same step twice advances once', () => {
  const completion = { type: 'stepCompleted', step: 'units' };

  expect(reduceAll('metric', [completion, completion]).step).toBe('body');
});

test('moving back from the first step stays on it', () => {
  expect(reduceAll('metric', [{ type: 'movedBack' }]).step).toBe('units');
});

test('a change of units converts the typed height and weight', () => {
  const heightCm = { centimeters: '170.2', feet: '', inches: '' };

  const { bodyText } = reduceAll('metric', [
    editBody({ heightCm, weightKg: '70' }),
    chooseUnits('imperial'),
  ]);

  expect(bodyText).toMatchObject({ heightCm: { feet: '5', inches: '7' }, weightKg: '154.3' });
});

test('a change of units keeps invalid text as typed', () => {
  const state = reduceAll('metric', [editBody({ weightKg: '7' }), chooseUnits('imperial')]);

  expect(state.bodyText.weightKg).toBe('7');
});

test('any number of unit changes keeps the typed values exactly', () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((value) => String(value / 10));
  const unitChanges = fc.array(fc.constantFrom('metric', 'imperial').map(chooseUnits));

  fc.assert(
    fc.property(tenths(1000, 2500), tenths(200, 4000), unitChanges, (cm, kg, changes) => {
      const edit = editBody({ heightCm: { centimeters: cm, feet: '', inches: '' }, weightKg: kg });

      expect(getBodyValues(reduceAll('metric', [edit, ...changes]))).toMatchObject({
        heightCm: Number(cm),
        weightKg: Number(kg),
      });
    }),
    { seed: 1, numRuns: 50 },
  );
});
