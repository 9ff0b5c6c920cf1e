import { captureScreen, expect, openApp, pressButton, setDatabaseFault, test } from '../preview';
import { simulateWalk } from '../simulate-walk';
import { captureText, setLocationAccess, stopClock } from './screen-helpers';

test('a walk from Start to the summary', async ({ page }) => {
  await openApp(page, { route: '/walk' });
  await stopClock(page);
  await setLocationAccess(page, 'unknown');
  await captureText(page, 'Ready when you are', 'walk-ready');

  await pressButton(page, 'Start walk');
  await captureText(page, 'Map your route', 'walk-location-prompt');
  await pressButton(page, 'Continue');
  await captureText(page, 'Finding your position', 'walk-searching');

  await simulateWalk(page, { durationSec: 600 });
  await captureText(page, 'GPS good', 'walk-recording');

  await pressButton(page, 'Pause');
  await captureText(page, 'Walk paused', 'walk-paused');
  await pressButton(page, 'Resume');
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();

  await pressButton(page, 'Finish');
  await captureText(page, 'Finish your walk?', 'walk-finish');
  await pressButton(page, 'Finish and save');
  await captureText(page, 'Walk done', 'summary-just-finished');
});

test('a hike whose route has gaps', async ({ page }) => {
  await openApp(page, { route: '/walk', profile: { units: 'imperial' } });
  await page.getByRole('radio', { name: 'Hike' }).click();
  await pressButton(page, 'Start hike');
  await page.getByText('Finding GPS').waitFor();
  await simulateWalk(page, { durationSec: 400 });

  await pressButton(page, 'Turn map off');
  await simulateWalk(page, { durationSec: 120 });
  await captureText(page, 'The map is off', 'walk-map-off');

  await pressButton(page, 'Turn map on');
  await page.getByText('Finding GPS').waitFor();
  await simulateWalk(page, { durationSec: 300 });
  await simulateWalk(page, { durationSec: 40, hasSignal: false });
  await captureText(page, 'No GPS signal', 'walk-signal-lost');

  await pressButton(page, 'Minimise');
  await captureText(page, 'Hike in progress', 'walk-minimized');

  await pressButton(page, 'Return to your hike');
  await pressButton(page, 'Finish');
  await setDatabaseFault(page, 'write');
  await pressButton(page, 'Finish and save');
  await expect(page.getByText(/Couldn’t save your walk/)).toBeVisible();
  await captureScreen(page, 'walk-save-failed');
});

test('a walk without usable location', async ({ page }) => {
  await openApp(page, { route: '/walk' });
  await setLocationAccess(page, 'denied');
  await captureText(page, 'No location access', 'walk-ready-denied');

  await pressButton(page, 'Start walk');
  await page.getByRole('button', { name: 'Finish', exact: true }).waitFor();
  await simulateWalk(page, { durationSec: 200 });
  await setLocationAccess(page, 'approximate');
  await captureText(page, 'Location is approximate', 'walk-approximate');
  await setLocationAccess(page, 'servicesOff');
  await captureText(page, 'Location is switched off', 'walk-services-off');

  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish and save');
  await captureText(page, 'This walk has no route', 'summary-no-route');
});

test('a walk started by mistake', async ({ page }) => {
  await openApp(page, { route: '/walk' });
  // A stopped clock keeps the walk under 10 s for as long as the capture takes.
  await stopClock(page);
  await pressButton(page, 'Start walk');
  await pressButton(page, 'Finish');
  await captureText(page, 'Discard this walk?', 'walk-discard');

  await pressButton(page, 'Discard');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a walk killed while suspended', async ({ page }) => {
  await openApp(page, { route: '/walk' });
  await pressButton(page, 'Turn map off');
  await pressButton(page, 'Start walk');
  await page.getByRole('button', { name: 'Finish', exact: true }).waitFor();
  await simulateWalk(page, { durationSec: 120 });
  await pressButton(page, 'Minimise');
  await page.getByText('Walk in progress').waitFor();
  await page.evaluate(async () => {
    await (await window.paceful.loadRuntime()).stop();
  });
  await simulateWalk(page, { durationSec: 600 });
  await page.reload();

  await captureText(page, 'Did you keep going?', 'walk-recovery-steps');
  await pressButton(page, /^Yes, until/);
  await expect(page.getByText(/in 12 min/)).toBeVisible();
  await captureText(page, 'Pick up your walk?', 'walk-recovery');
  await pressButton(page, 'Finish and save');
  await page.waitForURL('**/summary/*');
});
