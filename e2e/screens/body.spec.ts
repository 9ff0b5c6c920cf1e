import {
  captureScreen,
  expect,
  navigateTo,
  openApp,
  pressButton,
  setDatabaseFault,
  test,
} from '../preview';

test('the trend, the history and the sheet', async ({ page }) => {
  await openApp(page, { route: '/body', dayCount: 250 });
  await expect(page.getByText('24.2', { exact: true })).toBeVisible();
  await page.getByRole('img', { name: /^Weight chart/ }).waitFor();
  await captureScreen(page, 'body-filled');

  await page.getByLabel('Chart range').getByText('All').click();
  await page.getByRole('img', { name: /Weight chart. \d+ weights/ }).click();
  await captureScreen(page, 'body-all');

  await pressButton(page, 'Add weight');
  await page.getByRole('textbox', { name: 'Weight' }).fill('401');
  await pressButton(page, 'Replace');
  await captureScreen(page, 'body-add-invalid');

  await page.getByRole('textbox', { name: 'Weight' }).fill('69.8');
  await pressButton(page, 'Date, Today');
  await captureScreen(page, 'body-add-calendar');

  await pressButton(page, /^Saturday.* 9\b/);
  await pressButton(page, 'Save');
  await pressButton(page, /^69.8 kg/);
  await captureScreen(page, 'body-edit');

  await pressButton(page, 'Delete');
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
  await pressButton(page, 'Try again');
  await captureScreen(page, 'body-loading');

  await setDatabaseFault(page, 'none');
  await expect(page.getByText('No recent weights')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'body-empty');

  await pressButton(page, 'Add weight');
  await pressButton(page, 'Save');
  await expect(page.getByText('Starting point')).toBeVisible();
  await captureScreen(page, 'body-single');

  await pressButton(page, /^194.0 lb/);
  await captureScreen(page, 'body-only-entry');
});
