import { captureScreen, expect, navigateTo, openApp, test } from '../preview';

function getButton(page, name) {
  return page.getByRole('button', { name });
}

function setOutcome(page, device, outcome) {
  return page.evaluate(
    ([name, value]) => (window.paceful[name].state.outcome = value),
    [device, outcome],
  );
}

async function captureMessage(page, text, name) {
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await captureScreen(page, name);
}

async function reopenPaywall(page) {
  await getButton(page, 'Close').click();
  await navigateTo(page, '/paywall');
}

test('a video unlocks the blocked plan after other attempts failed', async ({ page }) => {
  await openApp(page, { route: '/plans', dayCount: 30 });
  await getButton(page, 'New plan').click();
  await captureMessage(page, 'Yearly', 'paywall-offers');

  await getButton(page, /Change goal or level/).click();
  await page.getByRole('radio', { name: /Maintenance/ }).click();
  await captureScreen(page, 'paywall-change-plan');
  await getButton(page, /^Done$/).click();

  await setOutcome(page, 'billing', 'refused');
  await getButton(page, /Get Premium/).click();
  await captureMessage(page, 'The store declined this', 'paywall-refused');
  await setOutcome(page, 'billing', 'cancelled');
  await getButton(page, /Get Premium/).click();
  await captureMessage(page, 'Purchase cancelled', 'paywall-cancelled');
  await getButton(page, 'Restore purchases').click();
  await captureMessage(page, 'Nothing to restore', 'paywall-nothing-to-restore');

  await page.getByRole('radio', { name: /Watch a short video/ }).click();
  await setOutcome(page, 'rewardedAds', 'skipped');
  await getButton(page, 'Watch the video').click();
  await captureMessage(page, 'The video ended early', 'paywall-video-skipped');
  await setOutcome(page, 'rewardedAds', 'failed');
  await getButton(page, 'Watch the video').click();
  await captureMessage(page, "Couldn't play a video", 'paywall-video-failed');

  await setOutcome(page, 'rewardedAds', 'completed');
  await getButton(page, 'Watch the video').click();
  await captureMessage(page, 'Archive week 2?', 'paywall-archive');
  await getButton(page, 'Archive and create').click();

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
  await captureMessage(page, "Couldn't reach the store", 'paywall-store-failed');

  await setOutcome(page, 'billing', 'unavailable');
  await setOutcome(page, 'rewardedAds', 'unavailable');
  await reopenPaywall(page);
  await captureMessage(page, "Purchases aren't available", 'paywall-unavailable');

  await page.evaluate(() => window.paceful.phone.network.setOnline(false));
  await captureMessage(page, "You're offline", 'paywall-offline');

  await setOutcome(page, 'billing', 'granted');
  await page.evaluate(() => window.paceful.phone.network.setOnline(true));
  await getButton(page, /Get Premium/).click();
  await captureMessage(page, 'You have Premium', 'paywall-premium');

  await getButton(page, /^Done$/).click();
  await navigateTo(page, '/settings');
  await getButton(page, 'Restore purchases').scrollIntoViewIfNeeded();
  await captureMessage(page, 'Premium is active', 'paywall-settings');
});
