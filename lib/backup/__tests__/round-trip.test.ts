import fc from 'fast-check';

import { loadSampleData } from '@/dev/sample-data/load-sample-data';
import { SimulatedWalker } from '@/dev/simulated/walk-simulation';
import { getNumberLimits, isTimestampColumn } from '@/domain/backup/value-rules';
import { backUpToText, createIdleRuntime, restoreContent } from '@/test/backup-helpers';
import { readAllRows } from '@/test/database-rows';
import { createTestPhone } from '@/test/test-phone';
import { setTimeZone } from '@/test/time-zone';

import { createRowInserter } from '../../database/repositories/table-rows';
import { deleteUserData } from '../../database/repositories/user-data';
import { eraseAllData } from '../../erase/erase-all-data';
import { startRuntime } from '../../runtime/runtime';
import { BACKUP_TABLES } from '../backup-tables';

// Restore refuses a timestamp long before every date, so timestamps start where the dates end.
const LAST_DATE = new Date('2100-01-01');
const dateArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: LAST_DATE, noInvalidDate: true })
  .map((date) => date.toISOString());
const clockTimeArbitrary = dateArbitrary.map((text) => text.slice(11, 16));
const TEXT_ARBITRARIES = {
  date: dateArbitrary.map((text) => text.slice(0, 10)),
  time: clockTimeArbitrary,
  endTime: clockTimeArbitrary,
  thumbnailRoute: fc
    .array(fc.array(fc.record({ latitude: fc.nat(90), longitude: fc.nat(180) })), { maxLength: 3 })
    .map((sections) => JSON.stringify(sections)),
  skippedSegmentIds: fc.array(fc.string()).map((ids) => JSON.stringify(ids)),
};
const freeTextArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.lorem());

function createValueArbitrary({ name, type, enumValues, reference }) {
  const { min, max } = getNumberLimits(name);
  // A reference is generated as an index into the rows of the parent table.
  if (reference) return fc.nat();
  if (enumValues) return fc.constantFrom(...enumValues);
  if (type === 'boolean') return fc.constantFrom(0, 1);
  if (isTimestampColumn(name))
    return fc.date({ min: LAST_DATE, max: new Date(max), noInvalidDate: true }).map(Number);
  if (type === 'integer') return fc.bigInt({ min: BigInt(min), max: BigInt(max) }).map(Number);
  if (type === 'real') return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
  return TEXT_ARBITRARIES[name] ?? freeTextArbitrary;
}

function createRowsArbitrary({ columns, isSingleton }) {
  const values = columns.map((column) =>
    column.isNullable ? fc.option(createValueArbitrary(column)) : createValueArbitrary(column),
  );
  return fc.array(fc.tuple(...values), { minLength: 1, maxLength: isSingleton ? 1 : 12 });
}

async function resolveReferences(session, table, rows) {
  for (const [index, { reference }] of table.columns.entries()) {
    if (!reference) continue;
    const { schema } = BACKUP_TABLES.find(({ name }) => name === reference.tableName);
    const parents = await session.select({ key: schema[reference.columnName] }).from(schema);
    rows = rows.map((row) =>
      row[index] === null ? row : row.with(index, parents[row[index] % parents.length].key),
    );
  }
  return rows;
}

test('backup then restore returns the same rows', async () => {
  const source = await createIdleRuntime();
  const target = await createIdleRuntime();
  const databaseArbitrary = fc.tuple(...BACKUP_TABLES.map(createRowsArbitrary));

  await fc.assert(
    fc.asyncProperty(databaseArbitrary, async (rowsByTable) => {
      await source.runtime.database.write(async (session) => {
        await deleteUserData(session);
        for (const [index, table] of BACKUP_TABLES.entries()) {
          const rows = await resolveReferences(session, table, rowsByTable[index]);
          await createRowInserter(session, table.schema)(rows);
        }
      });

      await restoreContent(target, await backUpToText(source));

      expect(await readAllRows(target.phone)).toEqual(await readAllRows(source.phone));
    }),
    { numRuns: 40 },
  );
});

test('field case 21: back up, erase and restore twice; a truncated file changes nothing', async () => {
  const app = await createIdleRuntime();
  await loadSampleData(app.runtime, { dayCount: 14 });
  const expected = await readAllRows(app.phone);
  const text = await backUpToText(app);

  await eraseAllData(app.runtime);
  await restoreContent(app, text);
  await restoreContent(app, text);
  expect(await readAllRows(app.phone)).toEqual(expected);

  await expect(restoreContent(app, text.slice(0, -100))).rejects.toMatchObject({
    problem: 'truncated',
  });
  expect(await readAllRows(app.phone)).toEqual(expected);
});

test('the rows that the running app writes during a walk pass validation', async () => {
  const phone = await createTestPhone();
  const runtime = await startRuntime(phone);
  const walker = new SimulatedWalker(phone, jest.advanceTimersByTimeAsync);
  await runtime.walkRecorder.startWalk({ type: 'walk' });
  await walker.walk({ durationSec: 150 });
  await walker.walk({ durationSec: 45, hasSignal: false });
  await runtime.walkRecorder.finishWalk();
  await runtime.stop();
  const target = await createIdleRuntime();

  await restoreContent(target, await backUpToText({ phone, runtime }));

  const expected = await readAllRows(phone);
  expect(expected.route_points).not.toEqual([]);
  expect((await readAllRows(target.phone)).route_points).toEqual(expected.route_points);
});

test('the rows that the app writes after a clock reset to 1970 pass validation', async () => {
  setTimeZone('Europe/Berlin');
  const phone = await createTestPhone({ now: '1970-01-01T01:05' });
  const runtime = await startRuntime(phone);
  await runtime.stop();
  const target = await createIdleRuntime();

  await restoreContent(target, await backUpToText({ phone, runtime }));

  expect((await readAllRows(target.phone)).daily_activity).toHaveLength(1);
});
