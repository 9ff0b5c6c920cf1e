import { expect, openApp, pressButton, test } from './preview';

const WALK_TRACE = {
  name: 'short-walk',
  startTimestampMs: 0,
  endTimestampMs: 120_000,
  fixes: [],
  stepEvents: [
    { timestampMs: 60_000, totalSteps: 110 },
    { timestampMs: 119_000, totalSteps: 234 },
  ],
};

async function finishOnboarding(page) {
  await page.getByRole('radio', { name: /^Metric/ }).click();
  await pressButton(page, 'Get started');
  await page.getByLabel('Height').fill('170');
  await page.getByLabel('Weight').fill('70');
  await page.getByLabel('Age').fill('37');
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressButton(page, 'Continue');
  await page.getByText('Set your daily goals').waitFor();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow motion access');
  await pressButton(page, 'Connect Apple Health');
  await pressButton(page, 'Allow notifications');
}

async function replayWalkTrace(page, trace) {
  await pressButton(page, 'Open dev panel');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Replay a walk file');
  const buffer = Buffer.from(JSON.stringify(trace));
  await (await fileChooser).setFiles({ name: 'walk.json', mimeType: 'application/json', buffer });
  await pressButton(page, 'Close dev panel');
}

test('a new user sees replayed steps on Home and gets a plan from the server', async ({ page }) => {
  await openApp(page, { profile: null });
  await finishOnboarding(page);
  await expect(page.getByText('0 steps today')).toBeVisible();

  await replayWalkTrace(page, WALK_TRACE);
  await expect(page.getByText('234', { exact: true })).toBeVisible();

  await pressButton(page, 'Create my first plan');
  await pressButton(page, 'Create plan');
  await expect(page.getByRole('button', { name: /^Day \d/ })).toHaveCount(7);
});
