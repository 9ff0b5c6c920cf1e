import { captureScreen, expect, openApp, pressButton, test } from '../preview';

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('the groups and each permission state', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await page.getByRole('heading', { name: 'Daily goals' }).waitFor();
  await captureScreen(page, 'settings-top');

  await scrollToHeading(page, 'Preferences');
  await captureScreen(page, 'settings-preferences');

  await page.evaluate(() => {
    const { stepSensor, healthStore, locationTracker, lifecycle } = window.paceful.phone;
    stepSensor.setPermission('denied');
    healthStore.setPermission('requested');
    locationTracker.state.access = 'approximate';
    lifecycle.reopenApp();
  });
  await expect(page.getByRole('button', { name: /^Motion, Not allowed/ })).toBeVisible();
  await scrollToHeading(page, 'Permissions');
  await captureScreen(page, 'settings-permissions');

  await scrollToHeading(page, 'About Paceful');
  await captureScreen(page, 'settings-about');
});

test('the sheets', async ({ page }) => {
  await openApp(page, { route: '/settings' });

  await pressButton(page, 'Steps, 8,000 steps');
  await captureScreen(page, 'settings-step-goal');
  await pressButton(page, 'Close');

  await pressButton(page, 'Height, 170 cm');
  await captureScreen(page, 'settings-profile');
  await pressButton(page, 'Close');

  await pressButton(page, 'Appearance, System');
  await captureScreen(page, 'settings-appearance');
  await pressButton(page, 'Close');

  await pressButton(page, 'Units, Metric');
  await captureScreen(page, 'settings-units');
  await page.getByRole('radio', { name: /^Imperial/ }).click();

  await pressButton(page, 'Distance, 3.48 mi');
  await page.getByRole('textbox', { name: 'Distance' }).fill('500');
  await pressButton(page, 'Save');
  await expect(page.getByText('Please enter a goal from 0.06 to 93.21 mi.')).toBeVisible();
  await captureScreen(page, 'settings-goal-error');
});
