import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime-context';
import type { RecorderState } from '@/lib/walks/recorder-state';

/** Subscribes to one value of the walk recorder. `select` must not create an object. */
export function useWalkRecorder<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(useRuntime().walkRecorder.store, select);
}
