import { backUpToText, createIdleRuntime } from '@/test/backup-helpers';

import { createRowInserter } from '../../database/repositories/table-rows';
import { planCredits } from '../../database/schema/entitlement';
import { installations } from '../../database/schema/plans';
import { waterEntries } from '../../database/schema/water';
import { createBackup } from '../create-backup';

function insertDrinks({ runtime }, drinkCount) {
  const rows = Array.from({ length: drinkCount }, (_row, index) => [
    `drink-${index}`,
    index,
    '2027-01-10',
    250,
  ]);
  return runtime.database.write((session) => createRowInserter(session, waterEntries)(rows));
}

let app;
beforeEach(async () => {
  app = await createIdleRuntime({});
});

test('the file is named after the local date', async () => {
  await backUpToText(app);

  expect(app.phone.files.sharedFiles[0]).toMatchObject({
    fileName: 'paceful-backup-2027-01-10.json',
    mimeType: 'application/json',
  });
});

test('the install id is included and purchases are not', async () => {
  await app.runtime.database.write(async (session) => {
    await session.insert(installations).values({ id: 'install-1' });
    await session.insert(planCredits).values({ id: 'credit-1', source: 'video', grantedAtMs: 1 });
  });

  const text = await backUpToText(app);

  expect(text).toContain('install-1');
  expect(text).not.toContain('credit-1');
});

test('a long table is split into blocks of 500 rows', async () => {
  await insertDrinks(app, 1001);

  const { tables } = JSON.parse(await backUpToText(app));

  expect(tables.water_entries.map((block) => block.id.length)).toEqual([500, 500, 1]);
});

test('a repeated value is written once per block', async () => {
  await insertDrinks(app, 8);

  const { tables } = JSON.parse(await backUpToText(app));

  expect(tables.water_entries[0].date).toEqual({ runs: [[8, '2027-01-10']] });
});

test('a write during the backup is not in the snapshot', async () => {
  let write;
  const onProgress = () => (write ??= insertDrinks(app, 1));

  const { file } = await createBackup(app.runtime, { onProgress });
  await Promise.all([write, file.share()]);

  expect(app.phone.files.sharedFiles[0].text).not.toContain('drink-0');
});

test('progress rises to 1', async () => {
  await insertDrinks(app, 1001);
  const fractions = [];

  await createBackup(app.runtime, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions.at(-1)).toBe(1);
});

test('a failed backup leaves no partial file', async () => {
  app.phone.files.writeError = new Error('No space left on device');

  await expect(createBackup(app.runtime)).rejects.toThrow('No space left');

  expect(app.phone.files.temporaryFiles.size).toBe(0);
});
