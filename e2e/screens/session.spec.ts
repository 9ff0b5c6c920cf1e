import { expect, navigateTo, openApp, pressButton, setDatabaseFault, test } from '../preview';
import { simulateWalk } from '../simulate-walk';
import { captureText, setLocationAccess, stopClock } from './screen-helpers';

/** Day 4 of the sample plan has a main set of 23:46 at 640 s/km. */
const ON_PACE = { speedMps: 1.58, stepsPerMinute: 122 };

function advanceClock(page, durationSec) {
  return page.evaluate((ms) => window.paceful.phone.clock.advance(ms), durationSec * 1000);
}

test('a session is coached, paused and ended early', async ({ page }) => {
  await openApp(page, { dayCount: 7 });
  await stopClock(page);
  await pressButton(page, 'Start day 4');
  await captureText(page, 'Measuring', 'session-warm-up');

  await pressButton(page, 'Skip segment');
  await expect(page.getByLabel('Warm-up, skipped')).toBeVisible();
  await simulateWalk(page, { durationSec: 80, speedMps: 1.2, stepsPerMinute: 96 });
  await pressButton(page, 'Turn voice off');
  await captureText(page, 'Speed up', 'session-slow');
  await pressButton(page, 'End session');
  await captureText(page, /^Day 4 won’t count yet/, 'session-end-too-early');
  await pressButton(page, 'Keep going');

  await pressButton(page, 'Turn voice on');
  await simulateWalk(page, { durationSec: 700, ...ON_PACE });
  await captureText(page, 'On pace', 'session-on-pace');
  await pressButton(page, 'Pause');
  await captureText(page, 'Paused', 'session-paused');
  await pressButton(page, 'Skip segment');
  await captureText(page, /You’re past halfway/, 'session-skip-main-set');
  await pressButton(page, 'End and save');

  await page.getByLabel(/^Main set, Ended early/).scrollIntoViewIfNeeded();
  await captureText(page, 'Ended early', 'session-results');
  await pressButton(page, 'Done');
  await captureText(page, 'Done for today', 'plans-home-done-today');
});

test('a session without location coaches cadence and survives a failed save', async ({ page }) => {
  await openApp(page, { route: '/session', dayCount: 7 });
  await captureText(page, 'No session in progress', 'session-none');
  await pressButton(page, 'Go to Plans');
  await page.evaluate(async () => {
    const { database } = await window.paceful.loadRuntime();
    await database.write((session) => session.run('update "walks" set learned_stride_m = null'));
  });
  await stopClock(page);
  await setLocationAccess(page, 'unknown');
  await pressButton(page, 'Start day 4');
  await captureText(page, 'Map your route', 'session-location-prompt');

  await pressButton(page, 'Start without a map');
  await expect(page.getByText('Location is off')).toBeVisible();
  await simulateWalk(page, { durationSec: 70, stepsPerMinute: 104 });
  await captureText(page, 'Your rhythm', 'session-no-location');

  await setDatabaseFault(page, 'write');
  await advanceClock(page, 3600);
  await captureText(page, 'Session complete', 'session-save-failed');
  await setDatabaseFault(page, 'none');
  await pressButton(page, 'Save session');
  await expect(page).toHaveURL(/\/summary\/.+\?celebrate=1$/);
});

test('the player recovers from a failed read', async ({ page }) => {
  await openApp(page, { dayCount: 7 });
  await page.evaluate(async () => {
    const { database, walkRecorder } = await window.paceful.loadRuntime();
    const [[planDayId]] = await database.read((session) =>
      session.values(`select id from plan_days where status = 'pending'`),
    );
    await walkRecorder.startWalk({ type: 'session', planDayId });
  });
  await setDatabaseFault(page, 'read');
  await navigateTo(page, '/session');
  await captureText(page, 'Couldn’t load your session', 'session-error');

  await setDatabaseFault(page, 'none');
  await page.getByRole('button', { name: 'Try again' }).first().click();
  await expect(page.getByLabel('Warm-up, in progress')).toBeVisible();
});
