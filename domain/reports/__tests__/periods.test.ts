import { getComparisonRange, getPeriod } from '../periods';

const SUNDAY = 0;
const MONDAY = 1;

test.each([
  ['day', '2027-01-10', MONDAY, ['2027-01-10', '2027-01-10']],
  ['week', '2027-01-10', MONDAY, ['2027-01-04', '2027-01-10']],
  ['week', '2027-01-10', SUNDAY, ['2027-01-10', '2027-01-16']],
  ['week', '2027-01-01', MONDAY, ['2026-12-28', '2027-01-03']],
  ['month', '2028-02-10', MONDAY, ['2028-02-01', '2028-02-29']],
  ['year', '2027-06-15', MONDAY, ['2027-01-01', '2027-12-31']],
])('the %s of %s with first weekday %i is %j', (kind, date, weekday, [firstDate, lastDate]) => {
  expect(getPeriod(kind, date, weekday)).toEqual({ kind, firstDate, lastDate });
});

test.each([
  ['week', '2027-01-06', '2026-12-28', '2026-12-30'],
  ['month', '2027-01-10', '2026-12-01', '2026-12-10'],
  ['month', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
])('an unfinished %s on %s is compared with %s to %s', (kind, today, firstDate, lastDate) => {
  expect(getComparisonRange(getPeriod(kind, today, MONDAY), today)).toEqual({
    firstDate,
    lastDate,
  });
});

test('a finished short month is compared with the whole longer month before it', () => {
  const february = getPeriod('month', '2027-02-01', MONDAY);

  expect(getComparisonRange(february, '2027-06-01')).toEqual({
    firstDate: '2027-01-01',
    lastDate: '2027-01-31',
  });
});
