import { captureScreen, expect, navigateTo, openApp, pressButton, test } from '../preview';
import { captureText, setOnline, setOutcome } from './screen-helpers';

async function reopenPaywall(page) {
  await pressButton(page, 'Close');
  await navigateTo(page, '/paywall');
}

test('a video unlocks the blocked plan after other attempts failed', async ({ page }) => {
  await openApp(page, { route: '/plans', dayCount: 30 });
  await pressButton(page, 'New plan');
  await captureText(page, 'Yearly', 'paywall-offers');

  await pressButton(page, /Change goal or level/);
  await page.getByRole('radio', { name: /Maintenance/ }).click();
  await captureScreen(page, 'paywall-change-plan');
  await pressButton(page, 'Done');

  await setOutcome(page, 'billing', 'refused');
  await pressButton(page, /Get Premium/);
  await captureText(page, 'The store declined this', 'paywall-refused');
  await setOutcome(page, 'billing', 'cancelled');
  await pressButton(page, /Get Premium/);
  await captureText(page, 'Purchase cancelled', 'paywall-cancelled');
  await setOutcome(page, 'billing', 'pending');
  await pressButton(page, /Get Premium/);
  await captureText(page, 'Waiting for approval', 'paywall-pending');
  await pressButton(page, 'Restore purchases');
  await captureText(page, 'Nothing to restore', 'paywall-nothing-to-restore');

  await page.getByRole('radio', { name: /Watch a short video/ }).click();
  await setOutcome(page, 'rewardedAds', 'skipped');
  await pressButton(page, 'Watch the video');
  await captureText(page, 'The video ended early', 'paywall-video-skipped');
  await setOutcome(page, 'rewardedAds', 'failed');
  await pressButton(page, 'Watch the video');
  await captureText(page, 'Couldn’t play a video', 'paywall-video-failed');

  await setOutcome(page, 'rewardedAds', 'completed');
  await pressButton(page, 'Watch the video');
  await captureText(page, 'Archive week 2?', 'paywall-archive');
  await pressButton(page, 'Archive and create');

  await expect(page.getByText('New goal: maintenance')).toBeVisible();
});

test('the paywall says why it has no prices, then sells Premium', async ({ page }) => {
  await openApp(page);
  await setOutcome(page, 'billing', 'slow');
  await navigateTo(page, '/paywall');
  await expect(page.getByLabel('Loading prices')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
  await expect(page.getByText('Yearly')).toBeVisible();

  await setOutcome(page, 'billing', 'failed');
  await reopenPaywall(page);
  await captureText(page, 'Couldn’t reach the store', 'paywall-store-failed');

  await setOutcome(page, 'billing', 'unavailable');
  await setOutcome(page, 'rewardedAds', 'unavailable');
  await reopenPaywall(page);
  await captureText(page, 'Purchases aren’t available', 'paywall-unavailable');

  await setOnline(page, false);
  await captureText(page, 'You’re offline', 'paywall-offline');

  await setOutcome(page, 'billing', 'granted');
  await setOnline(page, true);
  await pressButton(page, /Get Premium/);
  await captureText(page, 'You have Premium', 'paywall-premium');

  await pressButton(page, 'Done');
  await navigateTo(page, '/settings');
  await page.getByRole('button', { name: 'Restore purchases' }).scrollIntoViewIfNeeded();
  await captureText(page, 'Premium is active', 'paywall-settings');
});
