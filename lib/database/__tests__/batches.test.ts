import { openTestDatabase } from '@/test/test-phone';

import { insertInBatches } from '../batches';
import { countRows } from '../repositories/table-rows';
import { waterEntries } from '../schema/water';

test.each([0, 1, 500, 501, 9000])('insertInBatches inserts %i rows', async (rowCount) => {
  const database = await openTestDatabase();
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    id: `drink-${index}`,
    atMs: index,
    date: '2027-01-10',
    ml: 250,
  }));

  await database.write((session) => insertInBatches(session, waterEntries, rows));

  expect(await database.read((session) => countRows(session, waterEntries))).toBe(rowCount);
});
