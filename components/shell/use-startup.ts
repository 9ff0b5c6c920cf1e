import { useCallback, useEffect, useState } from 'react';

import { useRuntimeLoader } from '@/contexts/runtime-loader-context';
import type { Runtime } from '@/lib/runtime/runtime';

type Startup =
  | { status: 'pending' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

export function useStartup(): { startup: Startup; retry(): void } {
  const loadRuntime = useRuntimeLoader();
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });
  const load = useCallback(() => {
    loadRuntime().then(
      (runtime) => setStartup({ status: 'ready', runtime }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [loadRuntime]);
  useEffect(load, [load]);
  return { startup, retry: load };
}
