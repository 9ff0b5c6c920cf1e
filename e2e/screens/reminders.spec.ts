import {
  captureScreen,
  expect,
  navigateTo,
  openApp,
  pressButton,
  setDatabaseFault,
  test,
} from '../preview';

const REMINDER_TITLES = [
  'Daily walk nudge',
  'Step progress',
  'Remind me to drink',
  'Weekly weigh-in',
];

const SMALLEST_VIEWPORT = { width: 320, height: 568 };

/** Captures the screen with `locator` scrolled to the top of its scroll view. */
async function captureAt(page, locator, name) {
  await page.setViewportSize(SMALLEST_VIEWPORT);
  await locator.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

async function saveSheet(page) {
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('reminders and the widget in Settings', async ({ page }) => {
  await openApp(page, { route: '/settings' });
  await page.evaluate(() => {
    window.paceful.phone.stepSensor.addSteps(6240);
    window.paceful.phone.lifecycle.reopenApp();
  });
  const heading = page.getByRole('heading', { name: 'Reminders' });
  await captureAt(page, heading, 'reminders-off');

  for (const name of REMINDER_TITLES) {
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
  }
  await captureAt(page, heading, 'reminders-on');

  await page.getByRole('button', { name: /^Daily walk nudge: Time/ }).click();
  await page.getByLabel('Time', { exact: true }).fill('19:30');
  await captureScreen(page, 'reminders-sheet-nudge');
  await saveSheet(page);

  await page.getByRole('button', { name: /^Weekly weigh-in: When/ }).click();
  await page.getByRole('radio', { name: 'Saturday' }).click();
  await captureScreen(page, 'reminders-sheet-weigh-in');
  await saveSheet(page);
  await expect(page.getByRole('button', { name: /When, Saturday/ })).toBeVisible();

  await expect(page.getByRole('radio', { name: /^All activity: 6,240/ })).toBeChecked();
  await captureAt(
    page,
    page.getByRole('heading', { name: 'Home screen widget' }),
    'reminders-widget',
  );
});

test('the water reminder, and denied notifications', async ({ page }) => {
  await openApp(page, { route: '/water' });
  const waterSwitch = page.getByRole('switch', { name: 'Remind me to drink' });
  await waterSwitch.click();
  await expect(waterSwitch).toBeChecked();
  await captureAt(page, waterSwitch, 'reminders-water');

  await page.getByRole('button', { name: /Interval, Every 2 hours/ }).click();
  await captureScreen(page, 'reminders-sheet-water');
  await page.getByLabel('Until').fill('08:00');
  await captureScreen(page, 'reminders-sheet-water-error');
  await page.getByLabel('Until').fill('21:00');
  await saveSheet(page);

  await page.evaluate(() => {
    window.paceful.phone.reminders.setPermission('denied');
    window.paceful.phone.lifecycle.reopenApp();
  });
  await expect(waterSwitch).toBeDisabled();
  await captureAt(page, waterSwitch, 'reminders-water-denied');

  await navigateTo(page, '/settings');
  await captureAt(page, page.getByRole('heading', { name: 'Reminders' }), 'reminders-denied');
});

test('reminders and the widget while the database fails or is slow', async ({ page }) => {
  await openApp(page);
  await setDatabaseFault(page, 'read');
  await navigateTo(page, '/settings');
  const heading = page.getByRole('heading', { name: 'Reminders' });
  await expect(page.getByText('Couldn’t load the widget')).toBeVisible();
  await captureAt(page, heading, 'reminders-error');

  await pressButton(page, 'Back');
  await setDatabaseFault(page, 'slow read');
  await navigateTo(page, '/settings');
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureAt(page, heading, 'reminders-loading');
});
