import type { Dispatch } from 'react';

import type { OnboardingAction, OnboardingState } from '@/lib/onboarding/onboarding-state';

export interface StepProps {
  state: OnboardingState;
  dispatch: Dispatch<OnboardingAction>;
}
