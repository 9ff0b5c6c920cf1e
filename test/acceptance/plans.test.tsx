import { act, render, screen } from '@testing-library/react-native';

import { AdSlot } from '@/components/purchases/ad-slot';
import { RuntimeContext } from '@/contexts/runtime-context';
import { buildSamplePlan, insertSamplePlans } from '@/dev/sample-data/plans';
import { HOUR_MS } from '@/domain/time';
import { recordSessionResult } from '@/lib/database/repositories/plan-progress';
import { findCurrentPlan, insertPlan } from '@/lib/database/repositories/plans';
import { insertWalk } from '@/lib/database/repositories/walks';
import { startRuntime } from '@/lib/runtime/runtime';

import { createDelayedReply, PLAN_REPLIES } from '../fakes/plan-server';
import { advanceTime, flushUpdates, pressControl, renderApp } from '../render-app';
import { createTestPhone, seedDatabase } from '../test-phone';

const COMPLETED_WEEK = { dayStatuses: Array(7).fill('done'), completionCelebrated: true };

async function openApp({ plan = COMPLETED_WEEK, initialUrl = '/plans', prepare } = {}) {
  const phone = await createTestPhone();
  if (plan) await seedDatabase(phone, (session) => insertPlan(session, buildSamplePlan(plan)));
  await prepare?.(phone);
  const app = await renderApp({ phone, initialUrl });
  const runtime = await app.loadRuntime();
  return {
    ...app,
    runtime,
    readPlan: () => runtime.database.read(findCurrentPlan),
    getCredits: () => runtime.purchases.store.getState().planCredits,
  };
}

function buyCredit(phone) {
  return phone.billing.buy('plan_credit');
}

async function watchVideo() {
  await pressControl(/Watch a short video/, 'radio');
  await pressControl('Watch the video');
}

test('acceptance 4: the first plan is free and has 7 days of 3 segments', async () => {
  const app = await openApp({ plan: null, initialUrl: '/' });

  await pressControl('Create my first plan');
  await pressControl(/Weight loss/, 'radio');
  await pressControl('Create plan');

  const plan = await app.readPlan();
  expect(plan).toMatchObject({ goal: 'weight_loss', unlockedBy: 'free' });
  expect(plan.days.map((day) => day.segments.length)).toEqual(Array(7).fill(3));
  expect(screen.getAllByRole('button', { name: /^Day \d, / })).toHaveLength(7);
  await pressControl(/^Day 7, /);
  for (const label of ['Warm-up', 'Main set', 'Cool-down']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

test('acceptance 5: a video on the paywall creates the second plan', async () => {
  const app = await openApp();

  await pressControl('New plan');
  expect(app.getPathname()).toBe('/paywall');
  await watchVideo();

  expect(app.getPathname()).toBe('/plans');
  expect(screen.getByText('10% more than last week')).toBeOnTheScreen();
  expect(await app.readPlan()).toMatchObject({ weekIndex: 2, unlockedBy: 'video' });
  expect(app.getCredits()).toBe(0);
});

test('acceptance 6: a generator error is shown and keeps the credit', async () => {
  const app = await openApp({ prepare: buyCredit });
  app.phone.planServer.queueReplies(PLAN_REPLIES.error);

  await pressControl('New plan');
  await pressControl('Create plan');

  expect(screen.getByText("Couldn't create a plan. Try again")).toBeOnTheScreen();
  expect(app.getCredits()).toBe(1);
  expect((await app.readPlan()).weekIndex).toBe(1);
});

test('acceptance 11: Premium removes ads and skips the paywall', async () => {
  const app = await openApp({ initialUrl: '/' });
  expect(screen.getByText('Test ad')).toBeOnTheScreen();

  await pressControl('Remove ads');
  await pressControl('Get Premium · €29.99 a year');
  await pressControl('Done');
  expect(app.getPathname()).toBe('/');
  expect(screen.queryByText('Test ad')).toBeNull();

  await pressControl('Plans', 'tab');
  await pressControl('New plan');
  await pressControl('Create plan');
  expect(await app.readPlan()).toMatchObject({ weekIndex: 2, unlockedBy: 'premium' });
});

test.each([
  ['with', buyCredit],
  ['without', undefined],
])('New plan %s a credit shows the offline message', async (_, prepare) => {
  const app = await openApp({ prepare });
  await act(() => app.phone.network.setOnline(false));

  await pressControl('New plan');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('the goal chosen on the paywall applies to the resumed plan', async () => {
  const app = await openApp();
  await pressControl('New plan');

  await pressControl(/Change goal or level/);
  await pressControl(/Maintenance/, 'radio');
  await pressControl('Done');
  await watchVideo();

  expect((await app.readPlan()).goal).toBe('maintenance');
});

test('keeping an unfinished plan after a video keeps the credit', async () => {
  const app = await openApp({ plan: {} });
  await pressControl('New plan');
  await watchVideo();

  await pressControl('Keep this plan');

  expect(app.getCredits()).toBe(1);
  expect(app.phone.planServer.requests).toEqual([]);
});

test('a purchase that completes after the paywall closed only grants its credit', async () => {
  const app = await openApp();
  await pressControl('New plan');
  await pressControl(/Buy one plan, /, 'radio');
  app.phone.billing.state.outcome = 'slow';
  await pressControl('Buy one plan · €1.99');

  await pressControl('Close');
  await advanceTime(20_000);

  expect(app.getCredits()).toBe(1);
  expect(app.phone.planServer.requests).toEqual([]);
});

test('leaving the screen and asking again during generation makes one plan', async () => {
  const app = await openApp({ plan: null });
  app.phone.planServer.queueReplies(createDelayedReply(5000));
  await pressControl('Create my first plan');
  await pressControl('Create plan');

  await pressControl('Home', 'tab');
  await pressControl('Create my first plan');
  expect(screen.getByLabelText('Creating your plan')).toBeOnTheScreen();
  await advanceTime(5000);
  await flushUpdates();

  expect(screen.getByText('Your first week')).toBeOnTheScreen();
  expect(app.phone.planServer.requests).toHaveLength(1);
});

test('the paywall offers only what the store reports, at its prices', async () => {
  const product = { id: 'premium_monthly', price: 590, currencyCode: 'JPY', displayPrice: '¥590' };
  const prepare = (phone) => jest.spyOn(phone.billing, 'getProducts').mockResolvedValue([product]);

  await openApp({ initialUrl: '/paywall', prepare });

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Get Premium · ¥590 a month' })).toBeOnTheScreen();
});

test('without vendors the paywall offers nothing', async () => {
  const prepare = (phone) => {
    phone.billing.state.outcome = 'unavailable';
    phone.rewardedAds.state.outcome = 'unavailable';
  };

  await openApp({ initialUrl: '/paywall', prepare });

  expect(screen.getByText('Purchases aren’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a completed week is celebrated once', async () => {
  const app = await openApp({ plan: { ...COMPLETED_WEEK, completionCelebrated: false } });
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  await app.unmount();

  await renderApp({ phone: app.phone, initialUrl: '/plans' });

  expect(screen.getByText('Week 1 complete')).toBeOnTheScreen();
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});

test('the ad slot is hidden during a walk', async () => {
  const app = await openApp({ initialUrl: '/' });

  await act(() => app.runtime.walkRecorder.startWalk({ type: 'walk' }));
  await flushUpdates();

  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('the ad slot is absent without an ad vendor', async () => {
  const runtime = await startRuntime(await createTestPhone());

  await render(
    <RuntimeContext value={runtime}>
      <AdSlot />
    </RuntimeContext>,
  );
  await flushUpdates();

  expect(screen.toJSON()).toBeNull();
});

test("Home says that today's session is done, and offers the next one tomorrow", async () => {
  const app = await openApp({ plan: {}, initialUrl: '/' });
  const planDayId = (await app.readPlan()).days[0].id;
  const walk = { id: 'walk', type: 'session', planDayId, startedAtMs: Date.now(), isMapOn: true };
  await act(() =>
    app.runtime.database.write(async (session) => {
      await insertWalk(session, walk);
      await recordSessionResult(session, { planDayId, walkId: walk.id, status: 'done' });
    }),
  );
  await flushUpdates();
  expect(screen.getByText('Done for today')).toBeOnTheScreen();

  app.phone.clock.advance(24 * HOUR_MS);
  await act(() => app.phone.lifecycle.reopenApp());
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Start day 2' })).toBeOnTheScreen();
});

test('past plans load 8 at a time', async () => {
  const prepare = (phone) =>
    seedDatabase(phone, (session) =>
      insertSamplePlans(session, { nowMs: Date.now(), dayCount: 365 }),
    );
  await openApp({ plan: null, prepare });
  expect(screen.getAllByText(/^Week \d+ · Fitness$/)).toHaveLength(8);

  await pressControl('Show older plans');

  expect(screen.getAllByText(/^Week \d+ · Fitness$/)).toHaveLength(16);
});

test('Settings restores Premium', async () => {
  const app = await openApp({ initialUrl: '/settings' });
  app.phone.billing.state.premiumExpiresAtMs = Date.parse('2027-03-01T12:00');

  await pressControl('Restore purchases');

  expect(screen.getByText('Paid until 1 Mar')).toBeOnTheScreen();
});
