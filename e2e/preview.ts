import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { DEV_PANEL_HANDLE, findSeriousViolations } from './accessibility';
import { API_PORT } from './ports';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [DEFAULT_VIEWPORT, { width: 320, height: 568 }];
const ANIMATION_SETTLE_MS = 700;

/** Sends the app's plan requests to the test server, and fails a test on any uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    // Hot reloading would restart the app in the middle of a test against `npm run dev`.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await page.route(
      (url) => url.port === '8000',
      (route) => route.continue({ url: route.request().url().replace('8000', API_PORT) }),
    );
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/**
 * Opens the preview at 17:30 on Sunday, 10 January 2027, with every permission granted and
 * `dayCount` days of sample data. With `profile: null` it is a fresh install instead.
 */
export async function openApp(page, { route = '/', dayCount = 0, profile = {} } = {}) {
  await page.addInitScript((isFreshInstall) => {
    if (localStorage.getItem('paceful-simulator')) return;
    const clock = { offsetMs: new Date('2027-01-10T17:30').getTime() - Date.now() };
    const granted = { current: 'granted' };
    const permissions = {
      motionPermission: granted,
      healthPermission: granted,
      notificationPermission: granted,
      location: { access: 'precise' },
    };
    const states = { clock, ...(isFreshInstall ? {} : permissions) };
    localStorage.setItem('paceful-simulator', JSON.stringify(states));
  }, profile === null);
  await page.goto('/');
  await page.waitForURL('**/onboarding');
  if (profile === null) return;
  await page.evaluate((request) => window.paceful.loadSampleData(request), { dayCount, profile });
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  if (route !== '/') await navigateTo(page, route);
}

export async function navigateTo(page, route) {
  await page.evaluate((href) => window.paceful.router.navigate(href), route);
}

/**
 * Checks the visible state with axe in light and dark. Under `npm run screenshots` it also
 * writes screenshots/NAME-SCHEME-WIDTH.png for each scheme and width.
 */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    if (process.env.SCREENSHOTS) await writeScreenshots(page, `${name}-${colorScheme}`);
    else await page.waitForTimeout(ANIMATION_SETTLE_MS / 2);
    // Only the colours differ between the schemes.
    const ruleIds = colorScheme === 'dark' ? ['color-contrast'] : undefined;
    const violations = await findSeriousViolations(page, ruleIds);
    expect.soft(violations, `${name} in ${colorScheme}`).toEqual([]);
  }
}

async function writeScreenshots(page, baseName) {
  for (const viewport of [...VIEWPORTS].reverse()) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${baseName}-${viewport.width}.png`),
      style: `${DEV_PANEL_HANDLE} { display: none; }`,
    });
  }
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** `fault` is one of `DATABASE_FAULTS`. */
export async function setDatabaseFault(page, fault) {
  await page.evaluate((value) => (window.paceful.databaseFaults.state.fault = value), fault);
}
