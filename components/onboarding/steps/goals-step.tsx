import type { ReactElement } from 'react';

import { GoalStepper } from '@/components/profile/goal-stepper';
import { Button } from '@/components/ui/button';
import { DEFAULT_STEP_GOAL, DEFAULT_WATER_GOAL_ML } from '@/domain/input/goal-fields';
import { useTextForm } from '@/hooks/use-text-form';
import {
  getBodyValues,
  getGoalsSchema,
  type OnboardingAction,
} from '@/lib/onboarding/onboarding-state';

import { PrivacyNote } from '../privacy-note';
import { StepFrame } from '../step-frame';
import type { StepProps } from './step-props';

export function GoalsStep({ state, dispatch }: StepProps): ReactElement {
  const { control, getValues, handleSubmit } = useTextForm(getGoalsSchema(state), state.goalsText);
  const stepperProps = { control, units: state.units, body: getBodyValues(state) };

  function leaveStep(action: OnboardingAction): void {
    dispatch({ type: 'goalsEdited', text: getValues() });
    dispatch(action);
  }

  const submit = handleSubmit(() => leaveStep({ type: 'stepCompleted', step: 'goals' }));

  return (
    <StepFrame
      step="goals"
      title="Set your daily goals"
      message="Start with something you can reach on most days. You can change it any time."
      onBack={() => leaveStep({ type: 'movedBack' })}
      footer={<Button label="Continue" onPress={() => void submit()} />}
    >
      <GoalStepper
        {...stepperProps}
        name="stepGoal"
        goalField="stepGoal"
        fallbackValue={DEFAULT_STEP_GOAL}
      />
      <GoalStepper
        {...stepperProps}
        name="waterGoalMl"
        goalField="waterGoalMl"
        fallbackValue={DEFAULT_WATER_GOAL_ML}
      />
      <PrivacyNote />
    </StepFrame>
  );
}
