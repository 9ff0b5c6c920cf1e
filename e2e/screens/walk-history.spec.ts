import {
  captureScreen,
  expect,
  navigateTo,
  openApp,
  pressButton,
  setDatabaseFault,
  test,
} from '../preview';
import { captureText } from './screen-helpers';

test('the history, its filter and a summary', async ({ page }) => {
  await openApp(page, { route: '/walks', dayCount: 60 });
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  await captureScreen(page, 'walks-filled');

  await page.getByRole('radio', { name: 'Sessions' }).click();
  await captureScreen(page, 'walks-sessions');

  await page.getByRole('radio', { name: 'Hikes' }).click();
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await pressButton(page, /^Hike, 8 Jan/);
  await expect(page.getByRole('heading', { name: 'Splits' })).toBeVisible();
  await captureScreen(page, 'summary-hike');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share route');
  expect((await download).suggestedFilename()).toMatch(/^paceful-hike-2027-01-08-\d{4}\.gpx$/);

  await pressButton(page, 'Delete');
  await captureScreen(page, 'summary-delete');
  await pressButton(page, 'Delete hike');
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeHidden();
});

test('the history without walks', async ({ page }) => {
  await openApp(page);
  await setDatabaseFault(page, 'read');
  await navigateTo(page, '/walks');
  await captureText(page, 'Couldn’t load your walks', 'walks-error');

  await setDatabaseFault(page, 'slow read');
  await page.getByRole('button', { name: 'Try again' }).first().click();
  await captureScreen(page, 'walks-loading');

  await setDatabaseFault(page, 'none');
  await captureText(page, 'No walks yet', 'walks-empty');

  await page.evaluate(() => window.paceful.loadSampleData({ dayCount: 3 }));
  await navigateTo(page, '/walks');
  await page.getByRole('radio', { name: 'Runs' }).click();
  await captureText(page, 'No runs yet', 'walks-filter-empty');

  await navigateTo(page, '/summary/deleted');
  await captureText(page, 'This walk is gone', 'summary-missing');
});
