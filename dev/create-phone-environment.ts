import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { phoneClock, phoneNetwork } from '@/lib/device/phone-system';
import { openSqliteConnection } from '@/lib/device/sqlite-connection';
import { startOnPhone } from '@/lib/device/start-on-phone';

import { DatabaseFaults } from './database-faults';
import type { DevEnvironment } from './dev-environment';
import { DevPlanServer } from './dev-plan-server';
import { FakeAdBanner } from './store/fake-ad-banner';
import { FakeBilling } from './store/fake-billing';
import { FakeRewardedAds } from './store/fake-rewarded-ads';

/** The phone's real adapters, with the fake store and the dev server. */
export function createPhoneEnvironment(): DevEnvironment {
  const planServer = new DevPlanServer(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
  const databaseFaults = new DatabaseFaults();
  const storeServices = { clock: phoneClock, network: phoneNetwork, createId: randomUUID };
  const billing = new FakeBilling(storeServices);
  const rewardedAds = new FakeRewardedAds(storeServices);
  const loadRuntime = startOnPhone({
    openDatabase: async () => databaseFaults.wrapConnection(await openSqliteConnection()),
    planGenerator: planServer.planGenerator,
    billing,
    rewardedAds,
    AdBanner: FakeAdBanner,
  });
  return { loadRuntime, planServer, databaseFaults, billing, rewardedAds, phone: null };
}
