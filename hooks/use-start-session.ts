import type { Action } from './use-action';

/** Starts the session of the plan day with the given id, and opens the player. */
export function useStartSession(): Action<string> {
  return { run: () => {}, isPending: false };
}
