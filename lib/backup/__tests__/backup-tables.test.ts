import { TEXT_RULES } from '@/domain/backup/value-rules';
import { createIdleRuntime } from '@/test/backup-helpers';
import { readAllRows } from '@/test/database-rows';

import { BACKUP_TABLES } from '../backup-tables';

const PURCHASE_TABLE_NAMES = ['entitlements', 'plan_credits'];

test('every table is either backed up or a purchase table', async () => {
  const { phone } = await createIdleRuntime();

  const expected = [...BACKUP_TABLES.map(({ name }) => name), ...PURCHASE_TABLE_NAMES];

  expect(Object.keys(await readAllRows(phone))).toEqual(expected.sort());
});

test('every JSON column has a validation rule', () => {
  const jsonColumnNames = BACKUP_TABLES.flatMap(({ columns }) => columns)
    .filter(({ type }) => type === 'json')
    .map(({ name }) => name);

  expect(Object.keys(TEXT_RULES)).toEqual(expect.arrayContaining(jsonColumnNames));
});
