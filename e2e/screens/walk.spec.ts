import { captureScreen, expect, openApp, test } from '../preview';
import { simulateWalk } from '../simulate-walk';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

function setLocationAccess(page, access) {
  return page.evaluate((nextAccess) => {
    window.paceful.phone.locationTracker.state.access = nextAccess;
    window.paceful.phone.lifecycle.reopenApp();
  }, access);
}

function setDatabaseFault(page, fault) {
  return page.evaluate((next) => Object.assign(window.paceful.databaseFaults.state, next), {
    fault,
  });
}

async function captureText(page, text, name) {
  await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  await captureScreen(page, name);
}

test('a walk from Start to the summary', async ({ page }) => {
  await openApp(page, { route: '/walk' });
  await setLocationAccess(page, 'unknown');
  await captureText(page, 'Ready when you are', 'walk-ready');

  await getButton(page, 'Start walk').click();
  await captureText(page, 'Map your route', 'walk-location-prompt');
  await getButton(page, 'Continue').click();
  await captureText(page, 'Finding your position', 'walk-searching');

  await simulateWalk(page, { durationSec: 600 });
  await captureText(page, 'GPS good', 'walk-recording');

  await getButton(page, 'Pause').click();
  await captureText(page, 'Walk paused', 'walk-paused');
  await getButton(page, 'Resume').click();
  await getButton(page, 'Pause').waitFor();

  await getButton(page, 'Finish').click();
  await captureText(page, 'Finish your walk?', 'walk-finish');
  await getButton(page, 'Finish and save').click();
  await page.waitForURL('**/summary/*');
});

test('a hike whose route has gaps', async ({ page }) => {
  await openApp(page, { route: '/walk', profile: { units: 'imperial' } });
  await page.getByRole('radio', { name: 'Hike' }).click();
  await getButton(page, 'Start hike').click();
  await page.getByText('Finding GPS').waitFor();
  await simulateWalk(page, { durationSec: 400 });

  await getButton(page, 'Turn map off').click();
  await simulateWalk(page, { durationSec: 120 });
  await captureText(page, 'The map is off', 'walk-map-off');

  await getButton(page, 'Turn map on').click();
  await page.getByText('Finding GPS').waitFor();
  await simulateWalk(page, { durationSec: 300 });
  await simulateWalk(page, { durationSec: 40, hasSignal: false });
  await captureText(page, 'No GPS signal', 'walk-signal-lost');

  await getButton(page, 'Minimise').click();
  await captureText(page, 'Hike in progress', 'walk-minimized');

  await getButton(page, 'Return to your hike').click();
  await getButton(page, 'Finish').click();
  await setDatabaseFault(page, 'write');
  await getButton(page, 'Finish and save').click();
  await expect(page.getByText(/Couldn't save your walk/)).toBeVisible();
  await captureScreen(page, 'walk-save-failed');
});

test('a walk without usable location', async ({ page }) => {
  await openApp(page, { route: '/walk' });
  await setLocationAccess(page, 'denied');
  await captureText(page, 'No location access', 'walk-ready-denied');

  await getButton(page, 'Start walk').click();
  await getButton(page, 'Finish').waitFor();
  await simulateWalk(page, { durationSec: 200 });
  await setLocationAccess(page, 'approximate');
  await captureText(page, 'Location is approximate', 'walk-approximate');
  await setLocationAccess(page, 'servicesOff');
  await captureText(page, 'Location is switched off', 'walk-services-off');
});

test('a walk started by mistake', async ({ page }) => {
  await openApp(page, { route: '/walk' });
  // A stopped clock keeps the walk under 10 s for as long as the capture takes.
  await page.evaluate(() => {
    const nowMs = window.paceful.phone.clock.now();
    window.paceful.phone.clock.now = () => nowMs;
  });
  await getButton(page, 'Start walk').click();
  await getButton(page, 'Finish').click();
  await captureText(page, 'Discard this walk?', 'walk-discard');

  await getButton(page, 'Discard').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a walk killed while suspended', async ({ page }) => {
  await openApp(page, { route: '/walk' });
  await getButton(page, 'Turn map off').click();
  await getButton(page, 'Start walk').click();
  await getButton(page, 'Finish').waitFor();
  await simulateWalk(page, { durationSec: 120 });
  await getButton(page, 'Minimise').click();
  await page.getByText('Walk in progress').waitFor();
  await page.evaluate(async () => {
    await (await window.paceful.loadRuntime()).stop();
  });
  await simulateWalk(page, { durationSec: 600 });
  await page.reload();

  await captureText(page, 'Did you keep going?', 'walk-recovery-steps');
  await page.getByRole('button', { name: /^Yes, until/ }).click();
  await expect(page.getByText(/in 12 min/)).toBeVisible();
  await captureText(page, 'Pick up your walk?', 'walk-recovery');
  await getButton(page, 'Finish and save').click();
  await page.waitForURL('**/summary/*');
});
