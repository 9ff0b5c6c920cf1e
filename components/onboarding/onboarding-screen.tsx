import { type ReactElement, useReducer } from 'react';

import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { finishOnboarding } from '@/lib/onboarding/finish-onboarding';
import { createOnboardingState, reduceOnboarding } from '@/lib/onboarding/onboarding-state';

import { BodyStep } from './steps/body-step';
import { GoalsStep } from './steps/goals-step';
import { PermissionStep } from './steps/permission-step';
import { UnitsStep } from './steps/units-step';

/** The root navigator replaces this screen with Home as soon as the profile is saved. */
export function OnboardingScreen(): ReactElement {
  const runtime = useRuntime();
  const [state, dispatch] = useReducer(
    reduceOnboarding,
    runtime.services.locale,
    createOnboardingState,
  );
  const finish = useAction(() => finishOnboarding(runtime, state));
  const { step } = state;

  switch (step) {
    case 'units':
      return <UnitsStep state={state} dispatch={dispatch} />;
    case 'body':
      return <BodyStep state={state} dispatch={dispatch} />;
    case 'goals':
      return <GoalsStep state={state} dispatch={dispatch} />;
    default:
      return (
        <PermissionStep
          key={step}
          kind={step}
          isSaving={finish.isPending}
          onBack={() => dispatch({ type: 'movedBack' })}
          onContinue={
            step === 'notification' ? finish.run : () => dispatch({ type: 'stepCompleted', step })
          }
        />
      );
  }
}
