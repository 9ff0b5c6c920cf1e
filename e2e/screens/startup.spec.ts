import { captureScreen, expect, openApp, pressButton, setDatabaseFault, test } from '../preview';

test('a database that cannot be opened offers a retry', async ({ page }) => {
  await openApp(page);
  await setDatabaseFault(page, 'open');
  await page.reload();
  await expect(page.getByText('Couldn’t open your data')).toBeVisible();
  await captureScreen(page, 'startup-error');

  await setDatabaseFault(page, 'none');
  await pressButton(page, 'Try again');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a render error offers a retry', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('goal-ring').waitFor();
  await page.evaluate(async () => {
    const { store } = (await window.paceful.loadRuntime()).stepTracker;
    store.setState({ today: { ...store.getState().today, date: 'invalid' } });
  });
  await expect(page.getByText('Something went wrong', { exact: true })).toBeVisible();
  await captureScreen(page, 'startup-crash');

  await page.evaluate(async () => {
    (await window.paceful.loadRuntime()).stepTracker.store.setState({ today: null });
  });
  await pressButton(page, 'Try again');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
