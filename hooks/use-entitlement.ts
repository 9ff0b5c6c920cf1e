import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/contexts/runtime-context';
import type { Entitlement } from '@/domain/purchases/entitlement';

export function useEntitlement(): Entitlement {
  return useStore(
    useRuntime().purchases.store,
    useShallow((entitlement) => entitlement),
  );
}
