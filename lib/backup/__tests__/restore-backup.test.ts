import { Buffer } from 'node:buffer';

import fc from 'fast-check';

import { BackupError } from '@/domain/backup/backup-error';
import { MAX_BACKUP_BYTES } from '@/domain/backup/backup-format';
import { BackupReader } from '@/domain/backup/backup-reader';
import { createIdleRuntime, readFixture, restoreContent } from '@/test/backup-helpers';
import { readAllRows } from '@/test/database-rows';
import { createPickedFile } from '@/test/fakes/memory-files';

import { planCredits } from '../../database/schema/entitlement';
import { walks } from '../../database/schema/walks';
import { BACKUP_TABLES } from '../backup-tables';
import { readBackup } from '../read-backup';

const FIXTURE = readFixture();

function editFixture(edit) {
  const backup = JSON.parse(FIXTURE);
  edit(backup, backup.tables);
  return JSON.stringify(backup);
}

function sortKeys(text) {
  return JSON.stringify(JSON.parse(text), (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value,
  );
}

function setFirstValue(tableName, columnName, value) {
  return editFixture((_backup, tables) => (tables[tableName][0][columnName][0] = value));
}

function convertToSeconds(tableName, columnName) {
  return editFixture((_backup, tables) => {
    const [block] = tables[tableName];
    block[columnName] = block[columnName].map((timeMs) => Math.floor(timeMs / 1000));
  });
}

let app;
beforeEach(async () => {
  app = await createIdleRuntime({});
});

test('a version 1 file restores', async () => {
  await restoreContent(app, FIXTURE);

  const restoredWalks = await app.runtime.database.read((session) => session.select().from(walks));
  expect(restoredWalks).toMatchObject([
    { id: 'walk-1', type: 'session', distanceM: 1250.5, skippedSegmentIds: ['segment-1'] },
  ]);
});

test('restoring keeps purchases', async () => {
  const credit = { id: 'credit-1', source: 'purchase', grantedAtMs: 1, spentAtMs: null };
  await app.runtime.database.write((session) => session.insert(planCredits).values(credit));

  await restoreContent(app, FIXTURE);

  expect(await app.runtime.database.read((session) => session.select().from(planCredits))).toEqual([
    credit,
  ]);
});

test("the file's date becomes the date of the last backup", async () => {
  await restoreContent(app, FIXTURE);

  expect(app.runtime.preferences.store.getState().lastBackupAtMs).toBe(
    JSON.parse(FIXTURE).createdAtMs,
  );
});

test.each([
  ['a byte order mark', `\uFEFF${FIXTURE}`],
  ['CRLF line endings', FIXTURE.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(FIXTURE), null, '\t')],
  ['sorted keys', sortKeys(FIXTURE)],
  ['trailing blank lines', `${FIXTURE}\n\n  `],
])('a file saved again with %s restores the same rows', async (_name, text) => {
  await restoreContent(app, FIXTURE);
  const expected = await readAllRows(app.phone);
  const target = await createIdleRuntime();

  await restoreContent(target, text);

  expect(await readAllRows(target.phone)).toEqual(expected);
});

const NEWER_FILE = editFixture((backup, tables) => {
  backup.version = 2;
  tables.walks[0].climbM = [12];
});

test.each([
  ['empty', 'no bytes', ''],
  ['utf16', 'UTF-16 text', Buffer.from(`\uFEFF${FIXTURE}`, 'utf16le')],
  ['foreign', 'CSV', 'Date,Steps\n2027-01-10,4000\n'],
  ['foreign', 'a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['foreign', "another app's JSON", '{"version":7,"tables":{"walks":[{"id":1}]}}'],
  ['newer', 'a later version', NEWER_FILE],
  ['newer', 'a later version with sorted keys', sortKeys(NEWER_FILE)],
  ['invalid-json', 'a syntax error', FIXTURE.replace('"walk-1"', '"walk-1",,')],
  ['invalid-json', 'two concatenated backups', FIXTURE + FIXTURE],
  ['wrong-type', 'a number as text', setFirstValue('walks', 'steps', '1700')],
  ['wrong-type', 'a required value that is null', setFirstValue('walks', 'steps', null)],
  ['wrong-type', 'a fractional step count', setFirstValue('walks', 'steps', 1.5)],
  ['impossible-value', 'negative steps', setFirstValue('walks', 'steps', -1)],
  ['impossible-value', 'an unknown walk type', setFirstValue('walks', 'type', 'swim')],
  ['impossible-value', 'latitude 91', setFirstValue('route_points', 'latitude', 91)],
  ['impossible-value', '30 February', setFirstValue('weight_entries', 'date', '2027-02-30')],
  ['impossible-value', 'a time of 25:00', setFirstValue('reminders', 'time', '25:00')],
  ['impossible-value', 'invalid JSON text', setFirstValue('walks', 'skippedSegmentIds', '{')],
  ['impossible-value', 'day bounds in seconds', convertToSeconds('daily_activity', 'startMs')],
  ['impossible-value', 'a walk timed in seconds', convertToSeconds('walks', 'startedAtMs')],
  ['impossible-value', 'microseconds', setFirstValue('walks', 'startedAtMs', 1.8e15)],
  ['broken-reference', 'a point of no walk', setFirstValue('route_points', 'walkId', 'walk-9')],
  ['duplicate-row', 'a repeated id', setFirstValue('water_entries', 'id', 'drink-2')],
  ['no-profile', 'no profile', editFixture((_backup, tables) => delete tables.profiles)],
  ['row-count', 'a lost table', editFixture((_backup, tables) => delete tables.water_entries)],
  ['row-count', 'a short column', editFixture((_backup, tables) => tables.segments[0].cue.pop())],
  [
    'row-count',
    'a run of a billion rows',
    editFixture((_backup, tables) => (tables.walks[0].steps = { runs: [[1e9, 0]] })),
  ],
  ['missing-entry', 'a lost column', editFixture((_backup, tables) => delete tables.walks[0].kcal)],
  [
    'unexpected-entry',
    'a purchase table',
    editFixture((_backup, tables) => (tables.entitlements = [{ id: [1] }])),
  ],
])('reports %s for %s and changes nothing', async (problem, _name, content) => {
  const expected = await readAllRows(app.phone);

  await expect(restoreContent(app, content)).rejects.toMatchObject({ problem });

  expect(await readAllRows(app.phone)).toEqual(expected);
});

test('an invalid value is located by table, column and row', async () => {
  const text = editFixture((_backup, tables) => (tables.water_entries[0].ml[1] = 0));

  await expect(readBackup(createPickedFile(text))).rejects.toMatchObject({
    location: 'water_entries.ml, row 2',
  });
});

test('an oversized file is refused without being read', async () => {
  const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({ problem: 'oversized' });

  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a large foreign JSON file is refused within its first 5 MB', async () => {
  const file = createPickedFile(`{"photo":"${'A'.repeat(10_000_000)}"}`);
  const readBytes = jest.spyOn(file, 'readBytes');

  await expect(readBackup(file)).rejects.toMatchObject({ problem: 'foreign' });

  expect(readBytes.mock.lastCall[0]).toBeLessThan(5_000_000);
});

test('a file cut at any byte is reported as truncated', async () => {
  const bytes = Buffer.from(FIXTURE.trimEnd());

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: bytes.length - 1 }), async (length) => {
      await expect(readBackup(createPickedFile(bytes.subarray(0, length)))).rejects.toMatchObject({
        problem: 'truncated',
      });
    }),
  );
});

test('a changed byte never causes an error other than BackupError', async () => {
  const bytes = Buffer.from(FIXTURE);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, byte) => {
      const [result] = await Promise.allSettled([
        readBackup(createPickedFile(bytes.with(index, byte))),
      ]);
      expect(result.status === 'fulfilled' || result.reason instanceof BackupError).toBe(true);
    }),
  );
});

test('the chunk size does not change the parsed rows', () => {
  const bytes = Buffer.from(FIXTURE);
  const expected = new BackupReader(BACKUP_TABLES).write(bytes).map(({ rows }) => rows);
  const reader = new BackupReader(BACKUP_TABLES);

  const blocks = [...bytes].flatMap((byte) => reader.write(Uint8Array.of(byte)));

  expect(blocks.map(({ rows }) => rows)).toEqual(expected);
});

test('an aborted restore is rolled back', async () => {
  const expected = await readAllRows(app.phone);

  await expect(restoreContent(app, FIXTURE, { signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );

  expect(await readAllRows(app.phone)).toEqual(expected);
});

test('the services start again after a failed restore', async () => {
  app.phone.databaseFaults.state.fault = 'write';

  await expect(restoreContent(app, FIXTURE)).rejects.toThrow();

  expect(app.runtime.start).toHaveBeenCalledTimes(1);
});
