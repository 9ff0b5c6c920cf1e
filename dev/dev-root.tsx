import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';

import type { DevEnvironment } from './dev-environment';

export function DevRoot({ environment }: { environment: DevEnvironment }): ReactElement {
  return <AppRoot loadRuntime={environment.loadRuntime} />;
}
