import fs from 'node:fs';
import path from 'node:path';

import {
  captureScreen,
  expect,
  navigateTo,
  openApp,
  pressButton,
  setDatabaseFault,
  test,
} from '../preview';

const FIXTURE = fs.readFileSync(path.join(__dirname, '../../test/fixtures/backup-v1.json'));

async function chooseFile(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return fs.readFileSync(await (await download).path());
}

test('back up, erase, and restore in onboarding', async ({ page }) => {
  await openApp(page, { route: '/settings', dayCount: 14 });
  await page.getByRole('button', { name: 'Erase all data' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'data-settings');

  await pressButton(page, /^Back up/);
  await captureScreen(page, 'data-backup');
  await pressButton(page, 'Create backup');
  await expect(page.getByText('Your backup is ready')).toBeVisible();
  await captureScreen(page, 'data-backup-ready');
  const backup = await downloadFile(page, 'Save or send');
  await captureScreen(page, 'data-backup-shared');
  await pressButton(page, 'Yes, it’s saved');
  await expect(page.getByText('Last backup: Today')).toBeVisible();

  await pressButton(page, 'Erase all data');
  await captureScreen(page, 'data-erase');
  await pressButton(page, 'Erase everything');
  await expect(page.getByText('All data erased')).toBeVisible();

  await pressButton(page, 'Restore a backup');
  await captureScreen(page, 'data-restore');
  await chooseFile(page, backup);
  await expect(page.getByLabel('Days: 14')).toBeVisible();
  await captureScreen(page, 'data-restore-onboarding');
  await pressButton(page, 'Restore this backup');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Backup restored')).toBeVisible();
});

test('export, and the errors and confirmation of a restore', async ({ page }) => {
  await openApp(page, { route: '/settings', dayCount: 7 });

  await pressButton(page, 'Export to a spreadsheet');
  await captureScreen(page, 'data-export');
  expect(String(await downloadFile(page, 'Export water'))).toContain('Date,Time,Amount (ml)');
  await pressButton(page, 'Close');

  await pressButton(page, 'Restore a backup');
  await chooseFile(page, FIXTURE.subarray(0, 2000));
  await expect(page.getByText('This backup is incomplete')).toBeVisible();
  await captureScreen(page, 'data-restore-error');
  await chooseFile(page, FIXTURE);
  await expect(page.getByRole('button', { name: 'Replace my data' })).toBeVisible();
  await captureScreen(page, 'data-restore-confirm');
});

test('the suggestion on Home, a failed and a slow backup, and the privacy policy', async ({
  page,
}) => {
  await openApp(page, { route: '/privacy', dayCount: 7 });
  await captureScreen(page, 'data-privacy');

  await navigateTo(page, '/');
  await page.evaluate(async () => {
    const { preferences } = await window.paceful.loadRuntime();
    await preferences.update({ backupPromptDismissedAtMs: Date.UTC(2026, 11, 1) });
  });
  await page.getByRole('button', { name: 'Back up now' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'data-prompt');

  await pressButton(page, 'Back up now');
  await setDatabaseFault(page, 'read');
  await pressButton(page, 'Create backup');
  await expect(page.getByText('Couldn’t create the backup')).toBeVisible();
  await captureScreen(page, 'data-backup-error');

  await setDatabaseFault(page, 'slow read');
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Creating your backup')).toBeVisible();
  await captureScreen(page, 'data-backup-progress');
});
