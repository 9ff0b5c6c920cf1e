import { captureScreen, expect, navigateTo, openApp, test } from '../preview';

function getButton(page, name) {
  return page.getByRole('button', { name });
}

function setPlanOutcome(page, outcome) {
  return page.evaluate((value) => (window.paceful.planServer.state.outcome = value), outcome);
}

function setOnline(page, isOnline) {
  return page.evaluate((value) => window.paceful.phone.network.setOnline(value), isOnline);
}

function setDatabaseFault(page, fault) {
  return page.evaluate((value) => (window.paceful.databaseFaults.state.fault = value), fault);
}

test('a first plan is created after a timeout', async ({ page }) => {
  await openApp(page, { route: '/plans' });
  await expect(page.getByText('Walks planned for you')).toBeVisible();
  await captureScreen(page, 'plans-empty');

  await navigateTo(page, '/new-plan');
  await page.getByRole('radio', { name: /Weight loss/ }).click();
  await captureScreen(page, 'plans-new');
  await setOnline(page, false);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'plans-new-offline');

  await setOnline(page, true);
  await setPlanOutcome(page, 'slow');
  await getButton(page, 'Create plan').click();
  await expect(page.getByText('Planning your week…')).toBeVisible();
  await captureScreen(page, 'plans-generating');
  await expect(page.getByText("Couldn't create a plan. Try again")).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen(page, 'plans-failed');

  await setPlanOutcome(page, 'valid');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, /^Day \d, /)).toHaveCount(7);
  await expect(page.getByText('Week 1 · Weight loss · Level 1')).toBeVisible();
  await captureScreen(page, 'plans-first-week');
});

test('the current plan, its days and past plans can be opened', async ({ page }) => {
  await openApp(page, { route: '/plans', dayCount: 30 });
  await expect(page.getByText('10% more than last week')).toBeVisible();
  await captureScreen(page, 'plans-current');

  await getButton(page, /^Day 4, /).click();
  await expect(page.getByText('Day 4 of 7')).toBeVisible();
  await captureScreen(page, 'plans-day');
  await getButton(page, 'Back').click();
  await getButton(page, /^Day 1, /).click();
  await expect(page.getByText('Day 1 of 7')).toBeVisible();
  await captureScreen(page, 'plans-day-done');
  await getButton(page, 'Back').click();

  await getButton(page, /^Week 1/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'plans-past-list');
  await setDatabaseFault(page, 'read');
  await getButton(page, /^Day 5, /).click();
  await expect(page.getByText("Couldn't load this day")).toBeVisible();
  await captureScreen(page, 'plans-day-error');
  await setDatabaseFault(page, 'none');
  await getButton(page, 'Back').click();

  await getButton(page, /^Week 1/).click();
  await expect(page.getByText('You finished 6 of 7 days.')).toBeVisible();
  await captureScreen(page, 'plans-past');
  await navigateTo(page, '/plan-day/unknown');
  await expect(page.getByText("This plan isn't here")).toBeVisible();
  await captureScreen(page, 'plans-not-found');
});

test('a completed week is celebrated and leads to the next plan', async ({ page }) => {
  await openApp(page, { dayCount: 30 });
  await expect(getButton(page, 'Start day 4')).toBeVisible();
  await page.evaluate(async () => {
    const { database, purchases } = await window.paceful.loadRuntime();
    await purchases.buy('plan_credit');
    await database.write(async (session) => {
      await session.run(`update "plan_days" set status = 'done' where status = 'pending'`);
      await session.run(`update "plans" set status = 'completed'`);
    });
  });
  await expect(page.getByText('Ready to plan the next one?')).toBeVisible();
  await captureScreen(page, 'plans-home-completed');

  await getButton(page, /Week 2 complete/).click();
  await expect(getButton(page, 'Plan next week')).toBeVisible();
  await captureScreen(page, 'plans-completed');

  await getButton(page, 'Plan next week').click();
  await expect(page.getByText(/suggest level/)).toBeVisible();
  await captureScreen(page, 'plans-new-suggested');
});
