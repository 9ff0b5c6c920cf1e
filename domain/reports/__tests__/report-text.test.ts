import { createFormatter } from '@/domain/format/formatter';
import { getPeriod } from '@/domain/reports/periods';

import { describeSummedComparison, describeWeightComparison } from '../report-text';

const TODAY = '2027-01-10';
const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true }, 'metric');

test.each([
  [9000, 8000, '13% more than the day before'],
  [4000, 8000, '50% less than the day before'],
  [8010, 8000, 'About the same as the day before'],
  [0, 0, 'About the same as the day before'],
  [500, 0, 'More than the day before'],
])('%i steps after %i read "%s"', (value, previousValue, expectedTitle) => {
  const report = {
    metric: 'steps',
    period: getPeriod('day', '2027-01-06', 1),
    today: TODAY,
    firstRecordDate: '2027-01-01',
    days: [{ date: '2027-01-06', value }],
    previousDays: [{ date: '2027-01-05', value: previousValue }],
    previousHours: [],
  };

  expect(describeSummedComparison(report, 0, formatter).title).toBe(expectedTitle);
});

test.each([
  ['day', [{ date: '2026-12-30', kg: 70.6 }], '0.6 kg less than on 30 Dec 2026'],
  ['week', [{ date: '2026-12-30', kg: 69 }], '1.0 kg more than this time last week'],
  ['week', [{ date: '2026-12-30', kg: 70.04 }], 'The same as this time last week'],
  ['week', [], 'Nothing to compare with'],
])('a %s at 70 kg after %j reads "%s"', (kind, previousWeights, expectedTitle) => {
  const weights = [{ date: TODAY, kg: 70 }];
  const report = { period: getPeriod(kind, TODAY, 1), today: TODAY, weights, previousWeights };

  expect(describeWeightComparison(report, formatter).title).toBe(expectedTitle);
});
