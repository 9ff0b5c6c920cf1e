import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { parseApiUrl } from '@/lib/api/api-url';
import { createPlanGenerator } from '@/lib/api/plan-generator';
import { openSqliteConnection } from '@/lib/device/sqlite-connection';
import { startOnPhone } from '@/lib/device/start-on-phone';
import { unavailableBilling, unavailableRewardedAds } from '@/lib/device/store/unavailable-store';

import { AppRoot } from './app-root';

// Expo inlines the variable when it bundles the app.
const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { requiresHttps: !__DEV__ });

const loadRuntime = startOnPhone({
  openDatabase: openSqliteConnection,
  planGenerator: createPlanGenerator({ baseUrl: apiUrl, fetch }),
  billing: unavailableBilling,
  rewardedAds: unavailableRewardedAds,
  AdBanner: null,
});

registerRootComponent(() => createElement(AppRoot, { loadRuntime }));
