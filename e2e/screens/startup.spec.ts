import { captureScreen, expect, openApp, test } from '../preview';

test('a database that cannot be opened offers a retry', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => (window.paceful.databaseFaults.state.fault = 'open'));
  await page.reload();
  await expect(page.getByText("Couldn't open your data")).toBeVisible();
  await captureScreen(page, 'startup-error');

  await page.evaluate(() => (window.paceful.databaseFaults.state.fault = 'none'));
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
