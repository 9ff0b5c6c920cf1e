import { captureScreen, expect, navigateTo, openApp, test } from '../preview';

function setDatabaseFault(page, fault) {
  return page.evaluate((value) => (window.paceful.databaseFaults.state.fault = value), fault);
}

test('the trend, the history and the sheet', async ({ page }) => {
  await openApp(page, { route: '/body', dayCount: 250 });
  await expect(page.getByText('24.2', { exact: true })).toBeVisible();
  await captureScreen(page, 'body-filled');

  await page.getByLabel('Chart range').getByText('All').click();
  await page.getByRole('img', { name: /Weight chart. \d+ weights/ }).click();
  await captureScreen(page, 'body-all');

  await page.getByRole('button', { name: 'Add weight' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('401');
  await page.getByRole('button', { name: 'Replace' }).click();
  await captureScreen(page, 'body-add-invalid');

  await page.getByRole('textbox', { name: 'Weight' }).fill('69.8');
  await page.getByRole('button', { name: 'Date, Today' }).click();
  await captureScreen(page, 'body-add-calendar');

  await page.getByRole('button', { name: /^Saturday.* 9\b/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^69.8 kg/ }).click();
  await captureScreen(page, 'body-edit');

  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'body-deleted');
});

test('loading, error, empty and a single weight', async ({ page }) => {
  await openApp(page, { profile: { units: 'imperial', weightKg: 88 } });
  await setDatabaseFault(page, 'read');
  await navigateTo(page, '/body');
  await expect(page.getByText('Couldn’t load your weights')).toBeVisible();
  await captureScreen(page, 'body-error');

  await setDatabaseFault(page, 'slow read');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'body-loading');

  await setDatabaseFault(page, 'none');
  await expect(page.getByText('No recent weights')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'body-empty');

  await page.getByRole('button', { name: 'Add weight' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Add another weight to see your trend.')).toBeVisible();
  await captureScreen(page, 'body-single');

  await page.getByRole('button', { name: /^194.0 lb/ }).click();
  await captureScreen(page, 'body-only-entry');
});
