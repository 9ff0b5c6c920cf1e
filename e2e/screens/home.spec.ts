import { captureScreen, expect, openApp, pressButton, setDatabaseFault, test } from '../preview';

function addSteps(page, stepCount) {
  return page.evaluate((count) => window.paceful.phone.stepSensor.addSteps(count), stepCount);
}

function setPermissions(page, motion, health) {
  return page.evaluate(
    (permissions) => {
      const { stepSensor, healthStore, lifecycle } = window.paceful.phone;
      stepSensor.setPermission(permissions.motion);
      healthStore.setPermission(permissions.health);
      lifecycle.reopenApp();
    },
    { motion, health },
  );
}

test('Home on the first day', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('0 steps today')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await addSteps(page, 1165);
  await expect(page.getByTestId('goal-ring-value')).toHaveText('1,165');
  await captureScreen(page, 'home-no-plan');

  await setPermissions(page, 'denied', 'denied');
  await expect(page.getByRole('button', { name: 'Enable motion access' })).toBeVisible();
  await captureScreen(page, 'home-motion-denied');

  await setPermissions(page, 'unavailable', 'denied');
  await expect(page.getByRole('button', { name: 'Connect health data' })).toBeVisible();
  await captureScreen(page, 'home-no-sensor');
});

test('Home with a history', async ({ page }) => {
  await openApp(page, { dayCount: 14 });
  const ring = page.getByTestId('goal-ring');
  await expect(page.getByRole('button', { name: 'Streak, 5 days' })).toBeVisible();
  await captureScreen(page, 'home-filled');

  await ring.click();
  await page.getByRole('button', { name: /^Friday/ }).click();
  await expect(page.getByText(/^Friday · .* km$/)).toBeVisible();
  await captureScreen(page, 'home-distance');

  await ring.click();
  await page.getByRole('button', { name: /^Friday/ }).click();
  await pressButton(page, 'Pause tracking');
  await expect(page.getByText('Live tracking is paused')).toBeVisible();
  await captureScreen(page, 'home-paused');

  await page.evaluate(async () => {
    (await window.paceful.loadRuntime()).stepTracker.store.setState({ today: null });
  });
  await expect(page.getByTestId('goal-ring')).toBeHidden();
  await captureScreen(page, 'home-loading');
});

test('Home past the goal', async ({ page }) => {
  await openApp(page, { dayCount: 14, profile: { units: 'imperial' } });
  await expect(page.getByTestId('goal-ring-value')).toHaveText('6,240');
  await addSteps(page, 4000);
  await expect(page.getByTestId('confetti')).toBeAttached();
  await captureScreen(page, 'home-goal-reached');

  await addSteps(page, 100_000);
  await expect(page.getByTestId('goal-ring-value')).toHaveText('110,240');
  await captureScreen(page, 'home-six-digits');
});

test('Home while the database fails', async ({ page }) => {
  await openApp(page);
  await addSteps(page, 1165);
  await expect(page.getByTestId('goal-ring-value')).toHaveText('1,165');
  await setDatabaseFault(page, 'read');
  await page.evaluate(async () => {
    const { store } = (await window.paceful.loadRuntime()).stepTracker;
    // The week is cached by date, so only another date reads it from the database.
    store.setState({ today: { ...store.getState().today, date: '2027-01-11' } });
  });
  await expect(page.getByText('Couldn’t load your week')).toBeVisible();
  await captureScreen(page, 'home-error');
});
