import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { RuntimeLoaderContext } from '@/contexts/runtime-loader-context';
import type { RuntimeLoader } from '@/lib/runtime/runtime';

const routeContext = require.context('./app', true, /\.tsx$/);

/** The root component of both entry points. */
export function AppRoot({ loadRuntime }: { loadRuntime: RuntimeLoader }): ReactElement {
  return (
    <RuntimeLoaderContext value={loadRuntime}>
      <ExpoRoot context={routeContext} />
    </RuntimeLoaderContext>
  );
}
