import { useRuntime } from '@/contexts/runtime-context';
import { type Action, useAction } from '@/hooks/use-action';

/** Returns the two ways to gain location access: the system prompt and the phone's settings. */
export function useLocationActions(onAnswered?: () => void): Record<'prompt' | 'settings', Action> {
  const { walkRecorder, services } = useRuntime();
  return {
    prompt: useAction(() => walkRecorder.requestLocationAccess(), {
      failureMessage: 'Couldn’t ask for your location.',
      onSuccess: onAnswered,
    }),
    settings: useAction(() => services.systemSettings.open(), {
      failureMessage: 'Couldn’t open Settings.',
    }),
  };
}
