import { captureScreen, expect, navigateTo, openApp, test } from '../preview';

test('the history, its filter and a summary', async ({ page }) => {
  await openApp(page, { route: '/walks', dayCount: 60 });
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  await captureScreen(page, 'walks-filled');

  await page.getByRole('radio', { name: 'Sessions' }).click();
  await captureScreen(page, 'walks-sessions');

  await page.getByRole('radio', { name: 'Hikes' }).click();
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await page.getByRole('button', { name: /^Hike, 8 Jan/ }).click();
  await expect(page.getByRole('heading', { name: 'Splits' })).toBeVisible();
  await captureScreen(page, 'summary-hike');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share route' }).click();
  expect((await download).suggestedFilename()).toMatch(/^paceful-hike-2027-01-08-\d{4}\.gpx$/);

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreen(page, 'summary-delete');
  await page.getByRole('button', { name: 'Delete hike' }).click();
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeHidden();
});

test('the history without walks', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => (window.paceful.databaseFaults.state.fault = 'read'));
  await navigateTo(page, '/walks');
  await expect(page.getByText('Couldn’t load your walks')).toBeVisible();
  await captureScreen(page, 'walks-error');

  await page.evaluate(() => (window.paceful.databaseFaults.state.fault = 'none'));
  await page.getByRole('button', { name: 'Try again' }).first().click();
  await expect(page.getByText('No walks yet')).toBeVisible();
  await captureScreen(page, 'walks-empty');

  await page.evaluate(() => window.paceful.loadSampleData({ dayCount: 3 }));
  await navigateTo(page, '/walks');
  await page.getByRole('radio', { name: 'Runs' }).click();
  await expect(page.getByText('No runs yet')).toBeVisible();
  await captureScreen(page, 'walks-filter-empty');

  await navigateTo(page, '/summary/deleted');
  await expect(page.getByText('This walk is gone')).toBeVisible();
  await captureScreen(page, 'summary-missing');
});
