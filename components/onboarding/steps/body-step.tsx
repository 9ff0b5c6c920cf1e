import type { ReactElement } from 'react';

import { BodyFields } from '@/components/profile/body-fields';
import { Button } from '@/components/ui/button';
import { useTextForm } from '@/hooks/use-text-form';
import { getBodySchema, type OnboardingAction } from '@/lib/onboarding/onboarding-state';

import { PrivacyNote } from '../privacy-note';
import { StepFrame } from '../step-frame';
import type { StepProps } from './step-props';

export function BodyStep({ state, dispatch }: StepProps): ReactElement {
  const { control, getValues, handleSubmit } = useTextForm(getBodySchema(state), state.bodyText);

  function leaveStep(action: OnboardingAction): void {
    dispatch({ type: 'bodyEdited', text: getValues() });
    dispatch(action);
  }

  const submit = handleSubmit(() => leaveStep({ type: 'stepCompleted', step: 'body' }));

  return (
    <StepFrame
      step="body"
      title="A little about you"
      message="Your height and weight turn your steps into distance and calories."
      onBack={() => leaveStep({ type: 'movedBack' })}
      footer={<Button label="Continue" onPress={() => void submit()} />}
    >
      <BodyFields control={control} units={state.units} />
      <PrivacyNote />
    </StepFrame>
  );
}
