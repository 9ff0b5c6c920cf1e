import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPlanGenerator } from '@/lib/api/plan-generator';
import { openSqliteConnection } from '@/lib/device/sqlite-connection';
import { startOnPhone } from '@/lib/device/start-on-phone';
import { unavailableBilling, unavailableRewardedAds } from '@/lib/device/store/unavailable-store';
import { readEnvironment } from '@/lib/environment';

import { AppRoot } from './app-root';

const loadRuntime = startOnPhone({
  openDatabase: openSqliteConnection,
  planGenerator: createPlanGenerator({ baseUrl: readEnvironment().apiUrl, fetch }),
  billing: unavailableBilling,
  rewardedAds: unavailableRewardedAds,
  AdBanner: null,
});

registerRootComponent(() => createElement(AppRoot, { loadRuntime }));
