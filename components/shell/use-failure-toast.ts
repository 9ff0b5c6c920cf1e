import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';

/** Shows the latest failed operation until it is retried, dismissed or cleared. */
export function useFailureToast(): void {
  const failure = useStore(useRuntime().failures.store, (state) => state.failure);
  const { showToast } = useToast();
  useEffect(() => {
    if (!failure) return;
    const action = { label: 'Try again', onPress: failure.retry };
    return showToast({ message: failure.message, action, isPersistent: true });
  }, [failure, showToast]);
}
