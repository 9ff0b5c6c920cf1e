import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime-context';
import type { DateKey } from '@/domain/time';

export function useToday(): DateKey {
  return useStore(useRuntime().today.store, (state) => state.date);
}
