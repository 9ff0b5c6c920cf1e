import {
  captureScreen,
  expect,
  navigateTo,
  openApp,
  pressButton,
  setDatabaseFault,
  test,
} from '../preview';
import { captureText, setOnline, setOutcome } from './screen-helpers';

test('a first plan is created after a timeout', async ({ page }) => {
  await openApp(page, { route: '/plans' });
  await captureText(page, 'Walks planned for you', 'plans-empty');

  await navigateTo(page, '/new-plan');
  await page.getByRole('radio', { name: /Weight loss/ }).click();
  await captureScreen(page, 'plans-new');
  await setOnline(page, false);
  await captureText(page, 'You’re offline', 'plans-new-offline');

  await setOnline(page, true);
  await setOutcome(page, 'planServer', 'slow');
  await pressButton(page, 'Create plan');
  await captureText(page, 'Planning your week…', 'plans-generating');
  await expect(page.getByText("Couldn't create a plan. Try again")).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen(page, 'plans-failed');

  await setOutcome(page, 'planServer', 'valid');
  await pressButton(page, 'Try again');
  await expect(page.getByRole('button', { name: /^Day \d, / })).toHaveCount(7);
  await captureText(page, 'Week 1 · Weight loss · Level 1', 'plans-first-week');
});

test('the current plan, its days and past plans can be opened', async ({ page }) => {
  await openApp(page, { dayCount: 30 });
  await expect(page.getByRole('button', { name: 'Start day 4' })).toBeVisible();
  await setDatabaseFault(page, 'slow read');
  await navigateTo(page, '/plans');
  await captureText(page, 'Your plan', 'plans-loading');
  await setDatabaseFault(page, 'none');
  await captureText(page, '10% more than last week', 'plans-current');

  await pressButton(page, /^Day 4, /);
  await captureText(page, 'Day 4 of 7', 'plans-day');
  await pressButton(page, 'Back');
  await pressButton(page, /^Day 1, /);
  await captureText(page, /^You walked /, 'plans-day-done');
  await pressButton(page, 'View walk');
  await captureText(page, 'Splits', 'summary-session');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await page.getByRole('button', { name: /^Week 1/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-past-list');
  await setDatabaseFault(page, 'read');
  await pressButton(page, /^Day 5, /);
  await captureText(page, 'Couldn’t load this day', 'plans-day-error');
  await setDatabaseFault(page, 'none');
  await pressButton(page, 'Back');

  await pressButton(page, /^Week 1/);
  await captureText(page, 'You finished 6 of 7 days.', 'plans-past');
  await navigateTo(page, '/plan-day/unknown');
  await captureText(page, 'This plan isn’t here', 'plans-not-found');
});

test('a completed week is celebrated and leads to the next plan', async ({ page }) => {
  await openApp(page, { dayCount: 30 });
  await expect(page.getByRole('button', { name: 'Start day 4' })).toBeVisible();
  await page.evaluate(async () => {
    const { database, purchases } = await window.paceful.loadRuntime();
    await purchases.buy('plan_credit');
    await database.write(async (session) => {
      await session.run(`update "plan_days" set status = 'done' where status = 'pending'`);
      await session.run(`update "plans" set status = 'completed'`);
    });
  });
  await captureText(page, 'Ready to plan the next one?', 'plans-home-completed');

  await pressButton(page, /Week 2 complete/);
  await expect(page.getByRole('button', { name: 'Plan next week' })).toBeVisible();
  await captureScreen(page, 'plans-completed');

  await pressButton(page, 'Plan next week');
  await expect(page.getByText(/suggest level/)).toBeVisible();
  await captureScreen(page, 'plans-new-suggested');
});
