import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that keeps closed screens from showing replaced data when they reopen. */
export function useClearInactiveQueries(): () => void {
  const queryClient = useQueryClient();
  return () => queryClient.removeQueries({ type: 'inactive' });
}
