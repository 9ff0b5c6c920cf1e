import { object, type ObjectSchema } from 'yup';

import {
  type BodyText,
  type BodyValues,
  createBodySchema,
  EMPTY_BODY_TEXT,
} from '@/domain/input/body-form';
import type { FieldResult } from '@/domain/input/fields';
import { DEFAULT_STEP_GOAL, DEFAULT_WATER_GOAL_ML } from '@/domain/input/goal-fields';
import { createInputRules } from '@/domain/input/input-rules';
import type { LocaleSettings, UnitSystem } from '@/domain/locale';
import type { DailyGoals } from '@/domain/profile';

export const ONBOARDING_STEPS = [
  'units',
  'body',
  'goals',
  'motion',
  'health',
  'notification',
] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export type GoalValues = Pick<DailyGoals, 'stepGoal' | 'waterGoalMl'>;
export type GoalsText = Record<keyof GoalValues, string>;

export interface OnboardingState {
  locale: LocaleSettings;
  step: OnboardingStep;
  units: UnitSystem;
  bodyText: BodyText;
  goalsText: GoalsText;
  /** The values behind the texts that a change of units rounded, in storage units. */
  exactValues: { heightCm?: number; weightKg?: number; waterGoalMl?: number };
}

export type OnboardingAction =
  | { type: 'unitsChosen'; units: UnitSystem }
  | { type: 'bodyEdited'; text: BodyText }
  | { type: 'goalsEdited'; text: GoalsText }
  /** Ignored unless `step` is the current one, so that a late or repeated action skips nothing. */
  | { type: 'stepCompleted'; step: OnboardingStep }
  | { type: 'movedBack' };

export function createOnboardingState(locale: LocaleSettings): OnboardingState {
  const rules = createInputRules(locale, locale.defaultUnits);
  return {
    locale,
    step: 'units',
    units: locale.defaultUnits,
    bodyText: EMPTY_BODY_TEXT,
    goalsText: {
      stepGoal: rules.formatFieldText('stepGoal', DEFAULT_STEP_GOAL),
      waterGoalMl: rules.formatFieldText('waterGoalMl', DEFAULT_WATER_GOAL_ML),
    },
    exactValues: { waterGoalMl: DEFAULT_WATER_GOAL_ML },
  };
}

export function reduceOnboarding(
  state: OnboardingState,
  action: OnboardingAction,
): OnboardingState {
  switch (action.type) {
    case 'unitsChosen':
      return action.units === state.units ? state : convertUnits(state, action.units);
    case 'bodyEdited':
      return { ...state, bodyText: action.text };
    case 'goalsEdited':
      return { ...state, goalsText: action.text };
    case 'stepCompleted':
      return action.step === state.step ? moveStep(state, 1) : state;
    case 'movedBack':
      return moveStep(state, -1);
  }
}

export function getBodySchema(state: OnboardingState): ObjectSchema<BodyValues> {
  return createBodySchema(createInputRules(state.locale, state.units), state.exactValues);
}

export function getGoalsSchema(state: OnboardingState): ObjectSchema<GoalValues> {
  const rules = createInputRules(state.locale, state.units);
  return object({
    stepGoal: rules.createFieldSchema('stepGoal'),
    waterGoalMl: rules.createFieldSchema('waterGoalMl', state.exactValues.waterGoalMl),
  });
}

/** Throws until the body step is completed. */
export function getBodyValues(state: OnboardingState): BodyValues {
  return getBodySchema(state).validateSync(state.bodyText);
}

function moveStep(state: OnboardingState, offset: number): OnboardingState {
  const step = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(state.step) + offset];
  return step ? { ...state, step } : state;
}

/** Rewrites each valid text in `units`. An invalid text stays as typed. */
function convertUnits(state: OnboardingState, units: UnitSystem): OnboardingState {
  const exactValues = parseExactValues(state);
  const { heightCm, weightKg, waterGoalMl } = exactValues;
  const { formatFieldText, formatHeightText } = createInputRules(state.locale, units);
  const bodyText = { ...state.bodyText };
  const goalsText = { ...state.goalsText };
  if (heightCm) bodyText.heightCm = formatHeightText(heightCm);
  if (weightKg) bodyText.weightKg = formatFieldText('weightKg', weightKg);
  if (waterGoalMl) goalsText.waterGoalMl = formatFieldText('waterGoalMl', waterGoalMl);
  return { ...state, units, bodyText, goalsText, exactValues };
}

function parseExactValues(state: OnboardingState): OnboardingState['exactValues'] {
  const { parseField, parseHeight } = createInputRules(state.locale, state.units);
  const { bodyText, goalsText, exactValues } = state;
  return {
    heightCm: getValue(parseHeight(bodyText.heightCm, exactValues.heightCm)),
    weightKg: getValue(parseField('weightKg', bodyText.weightKg, exactValues.weightKg)),
    waterGoalMl: getValue(
      parseField('waterGoalMl', goalsText.waterGoalMl, exactValues.waterGoalMl),
    ),
  };
}

function getValue(result: FieldResult): number | undefined {
  return 'value' in result ? result.value : undefined;
}
