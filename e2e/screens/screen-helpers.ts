import { captureScreen, expect } from '../preview';

/** Waits until `text` is visible, then captures the screen as `name`. */
export async function captureText(page, text, name) {
  const matches = page.getByText(text, { exact: true }).filter({ visible: true });
  await expect(matches.last()).toBeVisible();
  await captureScreen(page, name);
}

export function setOnline(page, isOnline) {
  return page.evaluate((value) => window.paceful.phone.network.setOnline(value), isOnline);
}

/** Sets the `outcome` of `billing`, `rewardedAds` or `planServer`. */
export function setOutcome(page, serviceName, outcome) {
  return page.evaluate(
    ([name, value]) => (window.paceful[name].state.outcome = value),
    [serviceName, outcome],
  );
}

export function setLocationAccess(page, access) {
  return page.evaluate((value) => {
    window.paceful.phone.locationTracker.state.access = value;
    window.paceful.phone.lifecycle.reopenApp();
  }, access);
}

/** From now on only `clock.advance` moves the time, so the duration of a capture changes nothing. */
export function stopClock(page) {
  return page.evaluate(() => {
    const { clock } = window.paceful.phone;
    const stoppedAtMs = Date.now();
    clock.now = () => stoppedAtMs + clock.state.offsetMs;
  });
}
