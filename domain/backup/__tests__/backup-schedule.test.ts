import { isBackupDue } from '../backup-schedule';

const FIRST_OF_JANUARY_MS = Date.UTC(2027, 0, 1, 23);

test.each([
  ['2027-01-30', false],
  ['2027-01-31', true],
])('after a backup on 1 January, %s gives %s', (today, expected) => {
  expect(isBackupDue(today, [FIRST_OF_JANUARY_MS, null])).toBe(expected);
});

test('the latest event counts', () => {
  expect(isBackupDue('2027-02-10', [FIRST_OF_JANUARY_MS, Date.UTC(2027, 1, 1)])).toBe(false);
});

test('nothing is due without an event', () => {
  expect(isBackupDue('2027-02-10', [null, null])).toBe(false);
});
