import { createContext, use } from 'react';

import type { RuntimeLoader } from '@/lib/runtime/runtime';

export const RuntimeLoaderContext = createContext<RuntimeLoader | null>(null);

export function useRuntimeLoader(): RuntimeLoader {
  const loadRuntime = use(RuntimeLoaderContext);
  if (!loadRuntime) throw new Error('useRuntimeLoader requires a RuntimeLoaderContext provider');
  return loadRuntime;
}
