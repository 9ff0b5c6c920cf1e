import type { RuntimeLoader } from '@/lib/runtime/runtime';

import type { DatabaseFaults } from './database-faults';
import type { DevPlanServer } from './dev-plan-server';
import type { SimulatedPhone } from './simulated/simulated-phone';
import type { FakeBilling } from './store/fake-billing';
import type { FakeRewardedAds } from './store/fake-rewarded-ads';

/** The app's runtime and the stand-ins that the dev panel controls. */
export interface DevEnvironment {
  loadRuntime: RuntimeLoader;
  planServer: DevPlanServer;
  databaseFaults: DatabaseFaults;
  billing: FakeBilling;
  rewardedAds: FakeRewardedAds;
  /** Null on a real phone. */
  phone: SimulatedPhone | null;
}
