import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/ui/toast-host';
import { RuntimeContext } from '@/contexts/runtime-context';
import { ThemeProvider } from '@/contexts/theme-context';
import { ToastProvider } from '@/contexts/toast-context';
import { createQueryClient } from '@/lib/runtime/query-client';
import type { Runtime } from '@/lib/runtime/runtime';

import { RootNavigator } from './root-navigator';

export function RunningApp({ runtime }: { runtime: Runtime }): ReactElement {
  const [queryClient] = useState(() => createQueryClient(runtime.database));
  const appearance = useStore(runtime.preferences.store, (values) => values.appearance);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider appearance={appearance}>
          <ToastProvider>
            <RootNavigator />
            <ToastHost />
          </ToastProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
