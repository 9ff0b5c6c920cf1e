import { notifyManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '@/contexts/runtime-context';
import type { Day } from '@/domain/activity/day';

/**
 * Selects one primitive value of the current day, live steps included, and re-renders only when
 * that value changes. It is undefined until the day is loaded.
 */
export function useTodayActivity<Value extends string | number | boolean | undefined>(
  select: (today: Day) => Value,
): Value | undefined {
  const { store } = useRuntime().stepTracker;
  // Notifying in a later task, as queries do, turns a burst of step events into one render.
  const subscribe = useCallback(
    (onChange: () => void) => store.subscribe(notifyManager.batchCalls(onChange)),
    [store],
  );
  return useSyncExternalStore(subscribe, () => {
    const { today } = store.getState();
    return today ? select(today) : undefined;
  });
}
