import { buildSamplePlan } from '@/dev/sample-data/plans';
import { HOUR_MS } from '@/domain/time';
import { createTestPhone, killRuntime, seedDatabase } from '@/test/test-phone';

import { insertPlan } from '../../database/repositories/plans';
import { StoreError } from '../../device/store/store-error';
import { unavailableBilling, unavailableRewardedAds } from '../../device/store/unavailable-store';
import { startRuntime } from '../../runtime/runtime';

const NO_ENTITLEMENT = {
  premium: false,
  premiumExpiresAtMs: null,
  planCredits: 0,
  adsEnabled: true,
};
let phone;
let runtime;

beforeEach(async () => {
  phone = await createTestPhone();
  await seedDatabase(phone, (session) => insertPlan(session, buildSamplePlan()));
  await launchApp();
});

async function launchApp() {
  runtime = await startRuntime(phone);
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp() {
  await killRuntime(phone, runtime);
  await launchApp();
}

async function restorePremiumFor(durationMs) {
  phone.billing.state.premiumExpiresAtMs = Date.now() + durationMs;
  return runtime.purchases.restore();
}

function getEntitlement() {
  return runtime.purchases.store.getState();
}

test.each(['refused', 'cancelled', 'pending', 'offline', 'failed'])(
  'a purchase that ends as %s changes nothing',
  async (outcome) => {
    phone.billing.state.outcome = outcome;

    expect(await runtime.purchases.buy('premium_yearly')).toBe(outcome);
    expect(getEntitlement()).toEqual(NO_ENTITLEMENT);
  },
);

test.each([
  ['completed', 'granted', 1],
  ['skipped', 'video-skipped', 0],
  ['failed', 'video-failed', 0],
])('a %s video ends as %s with %i credits', async (videoOutcome, expectedOutcome, creditCount) => {
  phone.rewardedAds.state.outcome = videoOutcome;

  expect(await runtime.purchases.watchVideo()).toBe(expectedOutcome);
  expect(getEntitlement().planCredits).toBe(creditCount);
});

test('the production adapters grant nothing', async () => {
  Object.assign(phone, { billing: unavailableBilling, rewardedAds: unavailableRewardedAds });
  await restartApp();
  const { purchases } = runtime;

  const outcomes = [
    await purchases.buy('plan_credit'),
    await purchases.watchVideo(),
    await purchases.restore(),
  ];

  expect(outcomes).toEqual(['unavailable', 'unavailable', 'unavailable']);
  expect(getEntitlement()).toEqual(NO_ENTITLEMENT);
});

test('a purchase that a process kill interrupted is delivered at the next launch', async () => {
  await phone.billing.buy('plan_credit');

  await restartApp();

  expect(getEntitlement().planCredits).toBe(1);
  expect(phone.billing.state.unfinishedTransactionIds).toEqual([]);
});

test.each([
  ['purchase', () => runtime.purchases.buy('plan_credit')],
  ['video', () => runtime.purchases.watchVideo()],
])('a %s whose write failed is delivered at the next launch', async (_, earnCredit) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.databaseFaults.state.fault = 'write';
  expect(await earnCredit()).toBe('unsaved');
  phone.databaseFaults.state.fault = 'none';

  await restartApp();

  expect(getEntitlement().planCredits).toBe(1);
});

test('restore does not grant a spent credit that the store still reports', async () => {
  jest.spyOn(phone.billing, 'finishTransaction').mockRejectedValue(new StoreError('offline'));
  await runtime.purchases.buy('plan_credit');
  await runtime.planCreator.createPlan({ goal: 'fitness', level: 3 });
  await jest.advanceTimersByTimeAsync(0);

  expect(await runtime.purchases.restore()).toBe('nothing-to-restore');
  expect(getEntitlement().planCredits).toBe(0);
});

test('restore brings Premium from another install', async () => {
  expect(await restorePremiumFor(HOUR_MS)).toBe('granted');
  expect(getEntitlement()).toMatchObject({ premium: true, adsEnabled: false });
});

test('Premium survives a restart without a connection', async () => {
  await runtime.purchases.buy('premium_yearly');
  phone.network.setOnline(false);

  await restartApp();

  expect(getEntitlement().premium).toBe(true);
});

test('ads return at the moment when Premium expires', async () => {
  await restorePremiumFor(60_000);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(getEntitlement().adsEnabled).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(getEntitlement()).toMatchObject({ premium: false, adsEnabled: true });
});

test('Premium that expired in the background has ended on return, offline too', async () => {
  await restorePremiumFor(HOUR_MS);
  phone.network.setOnline(false);

  phone.clock.advance(2 * HOUR_MS);
  phone.lifecycle.reopenApp();

  expect(getEntitlement().premium).toBe(false);
});

test('a renewal is read from the store at expiry', async () => {
  await restorePremiumFor(60_000);
  phone.billing.state.premiumExpiresAtMs += HOUR_MS;

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getEntitlement().premium).toBe(true);
});

test('a refund ends Premium on return to the app', async () => {
  await runtime.purchases.buy('premium_yearly');
  phone.billing.state.premiumExpiresAtMs = null;

  phone.lifecycle.reopenApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntitlement()).toEqual(NO_ENTITLEMENT);
});

test('a slow answer from before a purchase does not remove its Premium', async () => {
  const staleAnswer = await phone.billing.getEntitlement();
  jest
    .spyOn(phone.billing, 'getEntitlement')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 3000, staleAnswer)));
  phone.lifecycle.reopenApp();

  void runtime.purchases.buy('premium_monthly');
  await jest.advanceTimersByTimeAsync(3000);

  expect(getEntitlement().premium).toBe(true);
});
