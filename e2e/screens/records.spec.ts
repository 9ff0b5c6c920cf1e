import { captureScreen, expect, navigateTo, openApp, setDatabaseFault, test } from '../preview';

test('the error, empty and first-day states', async ({ page }) => {
  await openApp(page);
  await setDatabaseFault(page, 'read');
  await navigateTo(page, '/records');
  await expect(page.getByText('Couldn’t load your records')).toBeVisible();
  await setDatabaseFault(page, 'none');
  await captureScreen(page, 'records-error');

  await page.getByRole('button', { name: 'Try again' }).first().click();
  await expect(page.getByText('Your records start here')).toBeVisible();
  await captureScreen(page, 'records-empty');

  await page.evaluate(() => {
    window.paceful.phone.stepSensor.addSteps(1200);
    window.paceful.phone.lifecycle.reopenApp();
  });
  await expect(page.getByText('6,800 more steps today to start a streak')).toBeVisible();
  await captureScreen(page, 'records-first-day');
});

test('two months of records', async ({ page }) => {
  await openApp(page, { dayCount: 60 });
  await setDatabaseFault(page, 'slow read');
  await navigateTo(page, '/records');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'records-loading');

  await setDatabaseFault(page, 'none');
  await page.getByRole('heading', { name: 'Personal bests' }).waitFor();
  await captureScreen(page, 'records-filled');

  await page.getByText(/goal days since/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'records-all-time');

  await page.getByRole('button', { name: /^Longest walk/ }).click();
  await expect(page).toHaveURL(/\/summary\//);
});
