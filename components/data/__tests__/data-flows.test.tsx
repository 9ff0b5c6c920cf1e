import { act, screen } from '@testing-library/react-native';

import { readFixture } from '@/test/backup-helpers';
import { readAllRows } from '@/test/database-rows';
import { createPickedFile } from '@/test/fakes/memory-files';
import { flushUpdates, pressControl, renderApp } from '@/test/render-app';
import { createTestPhone } from '@/test/test-phone';

async function chooseBackupFile(phone, text) {
  phone.files.fileToPick = createPickedFile(text);
  await pressControl('Restore a backup');
  await pressControl('Choose a file');
}

async function renderHomeWithLastBackup(localTime) {
  const phone = await createTestPhone();
  const lastBackupAtMs = new Date(localTime).getTime();
  await phone.storage.setItem('preferences', JSON.stringify({ lastBackupAtMs }));
  await renderApp({ phone });
}

async function shareBackup() {
  await pressControl('Create backup');
  await pressControl('Save or send');
}

describe('backup', () => {
  test('a confirmed backup shows its date in Settings', async () => {
    const { phone } = await renderApp({ initialUrl: '/settings' });

    await pressControl('Back up, No backup yet');
    await shareBackup();
    await pressControl('Yes, it’s saved');

    expect(JSON.parse(phone.files.sharedFiles[0].text).format).toBe('paceful-backup');
    expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
  });

  test('an unconfirmed backup is not recorded', async () => {
    await renderApp({ initialUrl: '/settings' });

    await pressControl('Back up, No backup yet');
    await shareBackup();
    await pressControl('Close');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('a full disk is reported with a retry', async () => {
    const { phone } = await renderApp({ initialUrl: '/settings' });
    phone.files.writeError = new Error('No space left on device');

    await pressControl('Back up, No backup yet');
    await pressControl('Create backup');

    expect(screen.getByText('Couldn’t create the backup')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('the suggestion on Home', () => {
  test('a new install has none', async () => {
    await renderApp();

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('it appears after 30 days and leaves after a backup', async () => {
    await renderHomeWithLastBackup('2026-12-11T12:00');

    await pressControl('Back up now');
    await shareBackup();
    await pressControl('Yes, it’s saved');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('it can be dismissed', async () => {
    await renderHomeWithLastBackup('2026-12-11T12:00');

    await pressControl('Dismiss');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('restore', () => {
  test('a backup restored in onboarding opens Home', async () => {
    const { phone, getPathname } = await renderApp({ profile: null });

    await chooseBackupFile(phone, readFixture());
    await pressControl('Restore this backup');

    expect(getPathname()).toBe('/');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  test('the contents are shown, and nothing changes before the confirmation', async () => {
    const { phone } = await renderApp({ initialUrl: '/settings' });

    await chooseBackupFile(phone, readFixture());
    expect(screen.getByLabelText('Drinks: 2')).toBeOnTheScreen();
    expect((await readAllRows(phone)).water_entries).toHaveLength(0);

    await pressControl('Replace my data');
    expect((await readAllRows(phone)).water_entries).toHaveLength(2);
  });

  test('a truncated file gets a message that names the cause', async () => {
    const { phone } = await renderApp({ initialUrl: '/settings' });

    await chooseBackupFile(phone, readFixture().slice(0, 2000));

    expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen();
  });

  test('cancelling a running restore keeps the data', async () => {
    const { phone } = await renderApp({ initialUrl: '/settings' });
    await chooseBackupFile(phone, readFixture());
    let finishRead;
    jest
      .spyOn(phone.files.fileToPick, 'readBytes')
      .mockReturnValue(new Promise((resolve) => (finishRead = resolve)));

    await pressControl('Replace my data');
    await pressControl('Cancel');
    await act(async () => finishRead(await createPickedFile(readFixture()).readBytes(0, Infinity)));
    await flushUpdates();

    expect((await readAllRows(phone)).water_entries).toHaveLength(0);
  });
});

test('exporting an empty history says so', async () => {
  await renderApp({ initialUrl: '/settings' });

  await pressControl('Export to a spreadsheet');
  await pressControl('Export walks');

  expect(screen.getByText('No walks to export yet')).toBeOnTheScreen();
});

test('erasing all data returns to onboarding', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/settings' });

  await pressControl('Erase all data');
  await pressControl('Erase everything');

  expect(getPathname()).toBe('/onboarding');
});

test('backup, restore and erase are disabled during a walk', async () => {
  const { loadRuntime } = await renderApp({ initialUrl: '/settings' });
  const { walkRecorder } = await loadRuntime();

  await act(() => walkRecorder.startWalk({ type: 'walk', isMapOn: false }));
  await flushUpdates();

  for (const name of [/^Back up/, 'Restore a backup', 'Erase all data']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test.each([
  ['before', null],
  ['after', {}],
])('a link opens the privacy policy %s onboarding, and Back leaves it', async (_name, profile) => {
  const { getPathname } = await renderApp({ initialUrl: '/privacy', profile });
  expect(screen.getByText('Your health data stays with you')).toBeOnTheScreen();

  await pressControl('Back');

  expect(getPathname()).toBe(profile ? '/' : '/onboarding');
});
