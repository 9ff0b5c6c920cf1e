import fc from 'fast-check';

import { buildSamplePlan } from '@/dev/sample-data/plans';
import { HOUR_MS } from '@/domain/time';
import { PLAN_REPLIES } from '@/test/fakes/plan-server';
import { createTestPhone, killRuntime, seedDatabase } from '@/test/test-phone';

import { insertPlan } from '../../database/repositories/plans';
import { plans } from '../../database/schema/plans';
import { StoreError } from '../../device/store/store-error';
import { startRuntime } from '../../runtime/runtime';

/** Each fault lasts for one action. */
const FAULTS = {
  none: () => {},
  offline: (phone) => (phone.network.state.isOnline = false),
  writeError: (phone) => (phone.databaseFaults.state.fault = 'write'),
  refusal: (phone) => {
    phone.billing.state.outcome = 'refused';
    phone.rewardedAds.state.outcome = 'skipped';
    phone.planServer.queueReplies(PLAN_REPLIES.error);
  },
  finishError: (phone) =>
    phone.billing.finishTransaction.mockRejectedValue(new StoreError('failed')),
};

const ACTIONS = {
  buyCredit: (app) => app.runtime.purchases.buy('plan_credit'),
  payWithoutDelivery: (app) => app.phone.billing.buy('plan_credit').catch(() => {}),
  buyPremium: (app) => app.runtime.purchases.buy('premium_monthly'),
  expirePremium: (app) => app.phone.clock.advance(32 * 24 * HOUR_MS),
  watchVideo: (app) => app.runtime.purchases.watchVideo(),
  restore: (app) => app.runtime.purchases.restore(),
  createPlan: (app) => app.runtime.planCreator.createPlan({ goal: 'fitness', level: 3 }),
  restart: async (app) => {
    clearFaults(app);
    await killRuntime(app.phone, app.runtime);
    app.runtime = await startRuntime(app.phone);
  },
};

/** Counts the credits that the vendors awarded, independently of the app. */
async function startCountedApp() {
  const phone = await createTestPhone();
  await seedDatabase(phone, (session) => insertPlan(session, buildSamplePlan()));
  const { billing, rewardedAds } = phone;
  const buy = billing.buy.bind(billing);
  const show = rewardedAds.show.bind(rewardedAds);
  const app = { phone, earnedCount: 0, finishTransaction: billing.finishTransaction.bind(billing) };
  billing.buy = async (productId) => {
    const entitlement = await buy(productId);
    if (productId === 'plan_credit') app.earnedCount += 1;
    return entitlement;
  };
  rewardedAds.show = async () => {
    const result = await show();
    if (result === 'completed') app.earnedCount += 1;
    return result;
  };
  clearFaults(app);
  app.runtime = await startRuntime(phone);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

function clearFaults({ phone, finishTransaction }) {
  phone.network.state.isOnline = true;
  phone.databaseFaults.state.fault = 'none';
  phone.billing.state.outcome = 'granted';
  phone.billing.finishTransaction = jest.fn(finishTransaction);
  phone.rewardedAds.state.outcome = 'completed';
  phone.planServer.queuedReplies = [];
}

async function runAction(app, action, fault) {
  FAULTS[fault](app.phone);
  await ACTIONS[action](app);
  await jest.advanceTimersByTimeAsync(0);
  clearFaults(app);
}

/** Returns the unspent credits plus the plans that a credit paid for. */
async function countDeliveredCredits({ runtime }) {
  const savedPlans = await runtime.database.read((session) => session.select().from(plans));
  const paidPlans = savedPlans.filter(({ unlockedBy }) =>
    ['video', 'purchase'].includes(unlockedBy),
  );
  return runtime.purchases.store.getState().planCredits + paidPlans.length;
}

test('credits never go negative, vanish or get granted twice', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const step = fc.tuple(
    fc.oneof(
      fc.constantFrom(...Object.keys(ACTIONS)),
      fc.constantFrom('createPlan', 'watchVideo', 'buyCredit'),
    ),
    fc.oneof(fc.constant('none'), fc.constantFrom(...Object.keys(FAULTS))),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 24 }), async (steps) => {
      const app = await startCountedApp();
      let previousCount = 0;
      for (const [action, fault] of steps) {
        await runAction(app, action, fault);
        const deliveredCount = await countDeliveredCredits(app);
        expect(app.runtime.purchases.store.getState().planCredits).toBeGreaterThanOrEqual(0);
        expect(deliveredCount).toBeGreaterThanOrEqual(previousCount);
        expect(deliveredCount).toBeLessThanOrEqual(app.earnedCount);
        previousCount = deliveredCount;
      }
      await runAction(app, 'restart', 'none');
      expect(await countDeliveredCredits(app)).toBe(app.earnedCount);
      await app.runtime.stop();
    }),
    { numRuns: 25 },
  );
}, 60_000);
