import { captureScreen, expect, openApp, pressButton, setDatabaseFault, test } from '../preview';

function selectPeriod(page, name) {
  return page.getByLabel('Period').getByText(name, { exact: true }).click();
}

function selectMetric(page, name) {
  return page.getByRole('radio', { name }).click();
}

async function captureReport(page, name, chartTitle) {
  await page.getByRole('img', { name: chartTitle }).waitFor();
  await captureScreen(page, name);
}

test('every period of steps', async ({ page }) => {
  await openApp(page, { route: '/reports', dayCount: 400 });
  await expect(page.getByText('8,139 a day')).toBeVisible();
  await captureScreen(page, 'reports-week');

  await selectPeriod(page, 'Day');
  await captureReport(page, 'reports-day', 'Steps chart, Sunday');

  await selectPeriod(page, 'Month');
  await pressButton(page, 'Previous month');
  await page.getByRole('img', { name: /Steps chart, December/ }).click();
  await captureScreen(page, 'reports-month');

  await page
    .getByRole('button', { name: /31.*2026/ })
    .evaluate((day) => day.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'reports-calendar');

  await selectPeriod(page, 'Year');
  await captureReport(page, 'reports-year', 'Steps chart, 2026');
});

test('the other metrics', async ({ page }) => {
  await openApp(page, { route: '/reports', dayCount: 400 });
  await selectMetric(page, 'Water');
  await captureReport(page, 'reports-water-week', 'Water chart, 4');

  await selectMetric(page, 'Distance');
  await selectPeriod(page, 'Day');
  await captureReport(page, 'reports-distance-day', 'Distance chart, Sunday');

  await selectMetric(page, 'Active minutes');
  await selectPeriod(page, 'Month');
  await captureReport(page, 'reports-active-month', 'Active minutes chart, January');

  await selectMetric(page, 'Weight');
  await selectPeriod(page, 'Year');
  await pressButton(page, 'Previous year');
  await captureReport(page, 'reports-weight-year', 'Weight chart, 2026');

  await selectMetric(page, 'Water');
  await captureReport(page, 'reports-water-year', 'Water chart, 2026');
});

test('a tap and a drag show a value', async ({ page }) => {
  await openApp(page, { route: '/reports', dayCount: 14 });
  const chart = page.getByRole('img', { name: /Steps chart/ });
  await expect(chart.getByText('11.0k')).toBeVisible();
  const { x, y, width } = await chart.boundingBox();

  await chart.click({ position: { x: 10, y: 100 } });
  await expect(chart.getByText(/: 5,120 steps/)).toBeVisible();

  await page.mouse.move(x + 10, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + width - 10, y + 100, { steps: 8 });
  await page.mouse.up();
  await expect(chart.getByText(/: 6,240 steps/)).toBeVisible();
});

test('loading, error and empty', async ({ page }) => {
  await openApp(page);
  await setDatabaseFault(page, 'read');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('Couldn’t load this report')).toBeVisible();
  await captureScreen(page, 'reports-error');

  await setDatabaseFault(page, 'slow read');
  await selectPeriod(page, 'Month');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, 'reports-loading');

  await setDatabaseFault(page, 'none');
  await expect(page.getByText('No steps yet')).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'reports-empty');
});
