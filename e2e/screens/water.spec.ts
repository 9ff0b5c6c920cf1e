import {
  captureScreen,
  expect,
  navigateTo,
  openApp,
  pressButton,
  setDatabaseFault,
  test,
} from '../preview';

test('logging, correcting and reaching the goal', async ({ page }) => {
  await openApp(page, { route: '/water' });
  await page.getByText('No drinks yet').waitFor();
  await captureScreen(page, 'water-empty');

  for (const amount of [500, 250, 500]) await pressButton(page, `Add ${amount} ml`);
  await expect(page.getByTestId('water-total')).toHaveText('1,250');
  await captureScreen(page, 'water-filled');

  await page.getByRole('button', { name: /^250 ml/ }).click();
  await captureScreen(page, 'water-edit');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Deleted 250 ml')).toBeVisible();
  await captureScreen(page, 'water-undo');

  await pressButton(page, 'Add a custom amount');
  await page.getByLabel('Amount', { exact: true }).fill('3500');
  await pressButton(page, 'Add');
  await expect(page.getByText('Please enter an amount from 1 to 3,000 ml.')).toBeVisible();
  await captureScreen(page, 'water-custom-error');

  await page.getByLabel('Amount', { exact: true }).fill('1000');
  await pressButton(page, 'Add');
  await expect(page.getByText(/You reached your water goal/)).toBeVisible();
  await expect(page.getByTestId('water-total')).toHaveText('2,000');
  await captureScreen(page, 'water-goal');

  await setDatabaseFault(page, 'write');
  await pressButton(page, 'Add 250 ml');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'water-save-error');
});

test('loading, error and an earlier day in fluid ounces', async ({ page }) => {
  await openApp(page, { dayCount: 14, profile: { units: 'imperial' } });
  await setDatabaseFault(page, 'slow read');
  await navigateTo(page, '/water');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'water-loading');
  await setDatabaseFault(page, 'none');
  await page.getByTestId('water-total').waitFor();

  await pressButton(page, 'Choose a day');
  await captureScreen(page, 'water-calendar');
  await page.getByRole('button', { name: /\b7\b.*2027/ }).click();
  await expect(page.getByRole('heading', { name: '7 Jan' })).toBeVisible();
  await captureScreen(page, 'water-earlier-day');

  await setDatabaseFault(page, 'read');
  await pressButton(page, 'Previous day');
  await expect(page.getByText('Couldn’t load your water')).toBeVisible();
  await captureScreen(page, 'water-error');
});
