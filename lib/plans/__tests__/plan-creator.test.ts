import { buildSamplePlan } from '@/dev/sample-data/plans';
import { createDelayedReply, PLAN_REPLIES } from '@/test/fakes/plan-server';
import { createTestPhone, killRuntime, seedDatabase } from '@/test/test-phone';

import { getStoredEntitlement } from '../../database/repositories/entitlement';
import { recordSessionResult } from '../../database/repositories/plan-progress';
import { findCurrentPlan, findPlanByWeek, insertPlan } from '../../database/repositories/plans';
import { eraseAllData } from '../../erase/erase-all-data';
import { startRuntime } from '../../runtime/runtime';

const CHOICE = { goal: 'weight_loss', level: 2 };
const FIRST_PLAN = buildSamplePlan({ dayStatuses: ['done', 'done', 'skipped'] });

async function startApp({ hasPlan = true, hasCredit = hasPlan } = {}) {
  const phone = await createTestPhone();
  if (hasPlan) await seedDatabase(phone, (session) => insertPlan(session, FIRST_PLAN));
  const runtime = await startRuntime(phone);
  if (hasCredit) await runtime.purchases.watchVideo();
  return {
    phone,
    runtime,
    createPlan: () => runtime.planCreator.createPlan(CHOICE),
    getFailure: () => runtime.planCreator.store.getState().failure,
    readPlan: () => runtime.database.read(findCurrentPlan),
    readCredits: async () => (await runtime.database.read(getStoredEntitlement)).planCredits,
  };
}

/** Starts a creation, and returns a function that lets the server reply and waits for the result. */
async function startSlowCreation(app) {
  app.phone.planServer.queueReplies(createDelayedReply(5000));
  const creation = app.createPlan();
  await jest.advanceTimersByTimeAsync(1000);
  return async () => {
    await jest.advanceTimersByTimeAsync(5000);
    await creation;
  };
}

describe('the request', () => {
  test('for a first plan has exactly five fields and two headers', async () => {
    const { phone, createPlan } = await startApp({ hasPlan: false });

    await createPlan();

    expect(phone.planServer.requests).toStrictEqual([
      {
        method: 'POST',
        url: 'http://localhost/plans',
        headers: {
          'content-type': 'application/json',
          'x-install-id': expect.stringMatching(/^[0-9a-f-]{36}$/),
        },
        body: { ...CHOICE, previousWeekIndex: null, completionRate: null, previousThemes: [] },
      },
    ]);
  });

  test('for a later plan describes the previous one and nothing else', async () => {
    const { phone, runtime } = await startApp();

    await runtime.planCreator.createPlan({ ...CHOICE, weightKg: 70 });

    expect(phone.planServer.requests[0].body).toStrictEqual({
      ...CHOICE,
      previousWeekIndex: 1,
      completionRate: 2 / 7,
      previousThemes: FIRST_PLAN.days.map((day) => day.theme),
    });
  });

  test('has the same install id after a failure and a restart', async () => {
    const { phone, runtime, createPlan } = await startApp({ hasPlan: false });
    phone.planServer.queueReplies(PLAN_REPLIES.error);
    await createPlan();
    await killRuntime(phone, runtime);

    await (await startRuntime(phone)).planCreator.createPlan(CHOICE);

    const [first, second] = phone.planServer.requests;
    expect(second.headers['x-install-id']).toBe(first.headers['x-install-id']);
  });
});

describe('unlocking', () => {
  test('the first plan is free although a credit exists', async () => {
    const app = await startApp({ hasPlan: false, hasCredit: true });

    await app.createPlan();

    expect((await app.readPlan()).unlockedBy).toBe('free');
    expect(await app.readCredits()).toBe(1);
  });

  test('without Premium or a credit nothing is requested', async () => {
    const app = await startApp({ hasCredit: false });

    await app.createPlan();

    expect(app.getFailure()).toBe('locked');
    expect(app.phone.planServer.requests).toEqual([]);
  });

  test('each plan records the source of the oldest credit', async () => {
    const app = await startApp();
    await jest.advanceTimersByTimeAsync(1000);
    await app.runtime.purchases.buy('plan_credit');

    await app.createPlan();
    expect((await app.readPlan()).unlockedBy).toBe('video');
    await app.createPlan();
    expect((await app.readPlan()).unlockedBy).toBe('purchase');
  });

  test('Premium spends no credit', async () => {
    const app = await startApp();
    await app.runtime.purchases.buy('premium_monthly');

    await app.createPlan();

    expect((await app.readPlan()).unlockedBy).toBe('premium');
    expect(await app.readCredits()).toBe(1);
  });

  test('Premium that expires during the request still unlocks the plan', async () => {
    const app = await startApp({ hasCredit: false });
    app.phone.billing.state.premiumExpiresAtMs = Date.now() + 2000;
    await app.runtime.purchases.restore();

    const finishCreation = await startSlowCreation(app);
    await finishCreation();

    expect((await app.readPlan()).unlockedBy).toBe('premium');
  });
});

describe('a failure keeps the plan and the credit', () => {
  test.each([
    ['error-status', (phone) => phone.planServer.queueReplies(PLAN_REPLIES.error)],
    ['no-reply', (phone) => phone.planServer.queueReplies(createDelayedReply(60_000))],
    [
      'invalid-reply',
      (phone) => phone.planServer.queueReplies(PLAN_REPLIES.invalid, PLAN_REPLIES.invalid),
    ],
    ['offline', (phone) => phone.network.setOnline(false)],
  ])('%s', async (expectedFailure, causeFailure) => {
    const app = await startApp();
    causeFailure(app.phone);

    void app.createPlan();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(app.getFailure()).toBe(expectedFailure);
    expect(await app.readPlan()).toEqual(FIRST_PLAN);
    expect(await app.readCredits()).toBe(1);
  });

  test('a save that fails at its last table', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await startApp();
    await app.phone.connection.execute(
      "CREATE TRIGGER fail BEFORE INSERT ON segments BEGIN SELECT RAISE(ABORT, 'full'); END",
    );

    await app.createPlan();

    expect(app.getFailure()).toBe('storage');
    expect(await app.readPlan()).toEqual(FIRST_PLAN);
    expect(await app.readCredits()).toBe(1);
  });
});

test('losing the connection during the request reports offline', async () => {
  const app = await startApp();
  app.phone.planServer.queueReplies(() => {
    app.phone.network.setOnline(false);
    return PLAN_REPLIES.networkError();
  });

  await app.createPlan();

  expect(app.getFailure()).toBe('offline');
});

test('two calls at once make one request', async () => {
  const app = await startApp();
  await app.runtime.purchases.buy('premium_monthly');

  await Promise.all([app.createPlan(), app.createPlan()]);

  expect(app.phone.planServer.requests).toHaveLength(1);
  expect((await app.readPlan()).weekIndex).toBe(2);
});

test('a new plan archives the active one', async () => {
  const app = await startApp();

  await app.createPlan();

  const firstPlan = await app.runtime.database.read((session) => findPlanByWeek(session, 1));
  expect(firstPlan.status).toBe('archived');
});

test('a day finished during the request does not change the stored reason', async () => {
  const app = await startApp();
  const finishCreation = await startSlowCreation(app);
  const result = { planDayId: FIRST_PLAN.days[3].id, walkId: 'walk', status: 'done' };

  await app.runtime.database.write((session) => recordSessionResult(session, result));
  await finishCreation();

  expect((await app.readPlan()).previousDoneDayCount).toBe(2);
});

test('a session in progress keeps recording its own day', async () => {
  const app = await startApp();
  const planDayId = FIRST_PLAN.days[3].id;
  await app.runtime.walkRecorder.startWalk({ type: 'session', planDayId });

  await app.createPlan();

  expect((await app.readPlan()).weekIndex).toBe(2);
  expect(app.runtime.walkRecorder.store.getState().walk).toMatchObject({
    planDayId,
    status: 'recording',
  });
});

test('an erase during the request saves no plan and spends no credit', async () => {
  const app = await startApp();
  const finishCreation = await startSlowCreation(app);

  await eraseAllData(app.runtime);
  await finishCreation();

  expect(await app.readPlan()).toBeNull();
  expect(await app.readCredits()).toBe(1);
  expect(app.getFailure()).toBeNull();
});

test('the stop and start of a restore cancel the request and allow the next one', async () => {
  const app = await startApp();
  const finishCreation = await startSlowCreation(app);

  await app.runtime.stop();
  await app.runtime.start();
  await finishCreation();
  expect(await app.readPlan()).toEqual(FIRST_PLAN);

  await app.createPlan();
  expect((await app.readPlan()).weekIndex).toBe(2);
});
