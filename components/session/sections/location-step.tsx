import type { ReactElement } from 'react';

import { LocationPrompt } from '@/components/active-walk/location-prompt';
import { Screen } from '@/components/ui/screen';
import { navigateBack, StackHeader } from '@/components/ui/stack-header';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';

import { START_FAILURE_MESSAGE } from '../use-start-session';
import { PlayerSkeleton } from './player-skeleton';

/** Explains location before the system's first prompt, then starts the day's session. */
export function LocationStep({ planDayId }: { planDayId: string }): ReactElement {
  const { walkRecorder } = useRuntime();
  const start = useAction(
    (isMapOn: boolean) => walkRecorder.startWalk({ type: 'session', planDayId, isMapOn }),
    { failureMessage: START_FAILURE_MESSAGE },
  );
  return (
    <Screen header={<StackHeader navigation="close" />}>
      <PlayerSkeleton />
      <LocationPrompt isOpen onContinue={start.run} onCancel={navigateBack} />
    </Screen>
  );
}
