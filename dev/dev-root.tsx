import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { ThemeVariables } from '@/contexts/theme-context';

import type { DevEnvironment } from './dev-environment';
import { DevPanel } from './panel/dev-panel';
import { FakeVideoPlayer } from './store/fake-video-player';

export function DevRoot({ environment }: { environment: DevEnvironment }): ReactElement {
  return (
    <ThemeVariables>
      <AppRoot loadRuntime={environment.loadRuntime} />
      <FakeVideoPlayer rewardedAds={environment.rewardedAds} />
      <DevPanel environment={environment} />
    </ThemeVariables>
  );
}
