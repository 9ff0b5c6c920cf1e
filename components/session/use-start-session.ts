import { router } from 'expo-router';

import { getActiveWalkRoute } from '@/components/active-walk/walk-routes';
import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import { type Action, useAction } from '@/hooks/use-action';

export const START_FAILURE_MESSAGE = 'Couldn’t start your session. Your phone may be out of space.';

/**
 * Starts the session of the plan day with the given id, and opens the player. A walk that is
 * already active opens instead. Before the first location prompt, the player explains it first.
 */
export function useStartSession(): Action<string> {
  const { walkRecorder } = useRuntime();
  const { showToast } = useToast();

  async function startSession(planDayId: string): Promise<void> {
    const { walk, locationAccess } = walkRecorder.store.getState();
    if (walk) {
      if (walk.planDayId !== planDayId) {
        showToast({ message: `Finish this ${walk.type} before you start a new session.` });
      }
      router.navigate(getActiveWalkRoute(walk.type));
    } else if (locationAccess === 'unknown') {
      router.navigate({ pathname: '/session', params: { planDayId } });
    } else {
      await walkRecorder.startWalk({ type: 'session', planDayId });
      router.navigate('/session');
    }
  }

  return useAction(startSession, { failureMessage: START_FAILURE_MESSAGE });
}
