import { captureScreen, expect, openApp, pressButton, test } from '../preview';

async function fillMeasurements(page) {
  await page.getByLabel('Height').fill('170');
  await page.getByLabel('Weight').fill('70');
  await page.getByLabel('Age').fill('37');
}

test('the units, body and goals steps', async ({ page }) => {
  await openApp(page, { profile: null });
  await page.getByRole('radio', { name: /^Metric/ }).click();
  await captureScreen(page, 'onboarding-1-units');

  await pressButton(page, 'Get started');
  await page.getByLabel('Height').fill('17');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Please enter a height from 100 cm to 250 cm.')).toBeVisible();
  await captureScreen(page, 'onboarding-2-body-errors');

  await fillMeasurements(page);
  await page.setViewportSize({ width: 320, height: 480 });
  await pressButton(page, 'Continue');
  await expect(page.getByText('Please choose one.')).toBeInViewport({ ratio: 1 });

  await page.getByRole('radio', { name: 'Female' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByLabel('Steps', { exact: true })).toHaveValue('8,000');
  await captureScreen(page, 'onboarding-3-goals');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: /^Imperial/ }).click();
  await pressButton(page, 'Get started');
  await expect(page.getByLabel('Weight')).toHaveValue('154.3');
  await captureScreen(page, 'onboarding-2-body-imperial');
});

test('the permission steps lead to Home', async ({ page }) => {
  await openApp(page, { profile: null });
  await page.getByRole('radio', { name: /^Metric/ }).click();
  await pressButton(page, 'Get started');
  await fillMeasurements(page);
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressButton(page, 'Continue');
  await page.getByText('Set your daily goals').waitFor();
  await pressButton(page, 'Continue');
  await page.getByText('Count every step').waitFor();
  await captureScreen(page, 'onboarding-4-motion');

  await page.evaluate(() => (window.paceful.phone.stepSensor.state.promptAnswer = 'denied'));
  await pressButton(page, 'Allow motion access');
  await page.getByText('Add your watch’s steps').waitFor();
  await captureScreen(page, 'onboarding-5-health');

  await pressButton(page, 'Back');
  await expect(page.getByText(/You didn’t allow this/)).toBeVisible();
  await captureScreen(page, 'onboarding-4-motion-denied');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'onboarding-6-notifications');

  await pressButton(page, 'Allow notifications');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
