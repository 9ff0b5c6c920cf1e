import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { BodyFields } from '@/components/profile/body-fields';
import { Button } from '@/components/ui/button';
import { useTextForm } from '@/hooks/use-text-form';
import { getBodySchema, type OnboardingAction } from '@/lib/onboarding/onboarding-state';

import { PrivacyNote } from '../privacy-note';
import { StepFrame } from '../step-frame';
import type { StepProps } from './step-props';

export function BodyStep({ state, dispatch }: StepProps): ReactElement {
  const { control, getValues, handleSubmit } = useTextForm(getBodySchema(state), state.bodyText);
  const scrollViewRef = useRef<ScrollView>(null);

  function leaveStep(action: OnboardingAction): void {
    dispatch({ type: 'bodyEdited', text: getValues() });
    dispatch(action);
  }

  function submit(): Promise<void> {
    return handleSubmit(
      () => leaveStep({ type: 'stepCompleted', step: 'body' }),
      ({ sex, ...inputErrors }) => {
        // Focus scrolls to an invalid input, but the last field, Sex, has no input.
        if (sex && Object.keys(inputErrors).length === 0) scrollViewRef.current?.scrollToEnd();
      },
    )();
  }

  return (
    <StepFrame
      step="body"
      title="A little about you"
      message="Your height and weight turn your steps into distance and calories."
      onBack={() => leaveStep({ type: 'movedBack' })}
      scrollViewRef={scrollViewRef}
      footer={<Button label="Continue" onPress={() => void submit()} />}
    >
      <BodyFields control={control} units={state.units} />
      <PrivacyNote />
    </StepFrame>
  );
}
