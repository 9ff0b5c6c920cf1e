import { buildSamplePlan } from '@/dev/sample-data/plans';

import { createNumberFormatter } from '../../format/number-formatter';
import { explainPlan } from '../explain-plan';

const formatter = createNumberFormatter('en-GB');

function buildWeek({ minutes, pace = 700, ...overrides }) {
  const plan = buildSamplePlan(overrides);
  for (const day of plan.days) {
    day.segments[1].durationSec = Math.round((minutes * 60) / 7);
    day.segments[1].targetPaceSecPerKm = pace;
  }
  return plan;
}

function explainChange(previousWeek, week) {
  const { title, message } = explainPlan(
    buildWeek(week),
    previousWeek && buildWeek(previousWeek),
    formatter,
  );
  return `${title}: ${message}`;
}

test('a first week states its minutes', () => {
  expect(explainChange(null, { minutes: 135 })).toBe(
    'Your first week: Your main sets add up to 135 minutes. Finish 5 days to step up next week.',
  );
});

test('an increase states the measured growth', () => {
  expect(explainChange({ minutes: 150 }, { minutes: 165, previousDoneDayCount: 6 })).toBe(
    '10% more than last week: You finished 6 of 7 days, so your main sets grow to 165 minutes.',
  );
});

test('an increase that the cap limits does not claim 10%', () => {
  expect(explainChange({ minutes: 289 }, { minutes: 300, previousDoneDayCount: 5 })).toBe(
    '4% more than last week: You finished 5 of 7 days, so your main sets grow to 300 minutes, the weekly maximum.',
  );
});

test('a week after 4 done days stays the same', () => {
  expect(explainChange({ minutes: 150 }, { minutes: 150, previousDoneDayCount: 4 })).toBe(
    'Same as last week: You finished 4 of 7 days, so your main sets stay at 150 minutes. Finish 5 to step up.',
  );
});

test('a quicker pace at the cap is explained', () => {
  const week = { minutes: 300, pace: 693, previousDoneDayCount: 7 };

  expect(explainChange({ minutes: 300 }, week)).toMatch(/^A little quicker this week/);
});

test('an unchanged pace at the cap is the top of the level', () => {
  const week = { minutes: 300, previousDoneDayCount: 7 };

  expect(explainChange({ minutes: 300 }, week)).toMatch(/^The top of level 3/);
});

test('a changed level is the reason, whatever the completion', () => {
  expect(explainChange({ minutes: 200 }, { minutes: 165, level: 4, previousDoneDayCount: 7 })).toBe(
    'A fresh start at level 4: You changed level, so your main sets come to 165 minutes, against 200 last week.',
  );
});

test('a changed goal is the reason, whatever the completion', () => {
  const week = { minutes: 150, goal: 'weight_loss', previousDoneDayCount: 0 };

  expect(explainChange({ minutes: 135 }, week)).toMatch(/^New goal: weight loss/);
});

test.each([
  { minutes: 149, previousDoneDayCount: 7 },
  { minutes: 200, previousDoneDayCount: 7 },
  { minutes: 220, previousDoneDayCount: 2 },
])('a change that the rule does not account for gets no reason: %o', (week) => {
  expect(explainChange({ minutes: 200 }, week)).toBe(
    `Your new week: Your main sets come to ${week.minutes} minutes, against 200 last week.`,
  );
});
