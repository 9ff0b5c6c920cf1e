import { useRuntime } from '@/contexts/runtime-context';
import { type Action, useAction } from '@/hooks/use-action';
import { FINISH_FAILURE_MESSAGE } from '@/lib/sessions/session-coach';

export function useFinishSession(): Action {
  const { sessionCoach } = useRuntime();
  return useAction(() => sessionCoach.finishSession(), { failureMessage: FINISH_FAILURE_MESSAGE });
}
