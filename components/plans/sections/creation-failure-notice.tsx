import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/contexts/runtime-context';

import { describeCreationFailure } from '../creation-messages';

export function CreationFailureNotice(): ReactElement | null {
  const { planCreator } = useRuntime();
  const { failure, choice } = useStore(planCreator.store);
  if (!failure || !choice) return null;

  const retryCreation = (): void => {
    if (failure === 'locked') router.navigate('/new-plan');
    else void planCreator.createPlan(choice);
  };
  return (
    <Notice
      {...describeCreationFailure(failure)}
      action={{ label: 'Try again', onPress: retryCreation }}
      onDismiss={() => planCreator.dismissFailure()}
    />
  );
}
