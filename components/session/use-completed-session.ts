import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getCelebrationRoute } from '@/components/active-walk/walk-routes';
import { useRuntime } from '@/contexts/runtime-context';

/** Opens the summary of a session that ends while minimized. Call it once, beside the routes. */
export function useCompletedSession(): void {
  const { sessionCoach } = useRuntime();
  const walkId = useStore(sessionCoach.store, (state) => state.completedWalkId);
  const pathname = usePathname();

  useEffect(() => {
    if (!walkId) return;
    sessionCoach.clearCompletedWalk();
    // An open player leads to the summary by itself.
    const isHandled = pathname === '/session' || pathname === `/summary/${walkId}`;
    if (!isHandled) router.push(getCelebrationRoute(walkId));
  }, [walkId, pathname, sessionCoach]);
}
