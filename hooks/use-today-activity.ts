import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime-context';
import type { Day } from '@/domain/activity/day';

/**
 * Selects one value of the current day, live steps included, and re-renders only when that value
 * changes. It is undefined until the day is loaded.
 */
export function useTodayActivity<Value>(select: (today: Day) => Value): Value | undefined {
  return useStore(useRuntime().stepTracker.store, ({ today }) =>
    today ? select(today) : undefined,
  );
}
