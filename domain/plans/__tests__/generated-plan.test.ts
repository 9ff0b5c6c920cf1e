import fc from 'fast-check';

import { buildSampleDays } from '@/dev/sample-data/plans';

import { buildPlan } from '../build-plan';
import { parseGeneratedDays } from '../generated-plan';

function parseEditedReply(editDays) {
  const days = buildSampleDays(1);
  editDays(days);
  return parseGeneratedDays(JSON.stringify({ days }));
}

test('a valid reply gives its days', () => {
  expect(parseEditedReply(() => {})).toEqual(buildSampleDays(1));
});

test.each([
  ['6 days', (days) => days.pop()],
  ['8 days', (days) => days.push(days[0])],
  ['a null day', (days) => (days[3] = null)],
  ['a repeated day number', (days) => (days[1].dayNumber = 1)],
  ['day number 8', (days) => (days[6].dayNumber = 8)],
  ['a missing cool-down', (days) => days[0].segments.pop()],
  ['two main sets', (days) => (days[0].segments[2].kind = 'main')],
  ['an unknown segment kind', (days) => (days[0].segments[2].kind = 'sprint')],
  ['a duration as text', (days) => (days[0].segments[0].durationSec = '300')],
  ['a fractional duration', (days) => (days[0].segments[0].durationSec = 300.5)],
  ['a pace of 0', (days) => (days[0].segments[0].targetPaceSecPerKm = 0)],
  ['no cue', (days) => delete days[0].segments[0].cue],
  ['a blank theme', (days) => (days[0].theme = '  ')],
  ['a theme of 81 characters', (days) => (days[0].theme = 'a'.repeat(81))],
  ['a line break in a theme', (days) => (days[0].theme = 'Two\nlines')],
])('a reply with %s is invalid', (_, editDays) => {
  expect(parseEditedReply(editDays)).toBeNull();
});

test('a duration is valid exactly from 60 to 3,600 s', () => {
  fc.assert(
    fc.property(fc.integer({ min: -100, max: 4000 }), (durationSec) => {
      const days = parseEditedReply((draft) => (draft[4].segments[1].durationSec = durationSec));
      expect(days !== null).toBe(durationSec >= 60 && durationSec <= 3600);
    }),
    { examples: [[59], [60], [3600], [3601]] },
  );
});

test('arbitrary text and JSON are invalid and never throw', () => {
  const replyWithDays = fc.jsonValue().map((days) => JSON.stringify({ days }));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), replyWithDays), (replyText) => {
      expect(parseGeneratedDays(replyText)).toBeNull();
    }),
  );
});

test('days and segments in reverse order are saved in playing order', () => {
  const generatedDays = parseEditedReply((days) => days.reverse()[6].segments.reverse());

  const plan = buildPlan({ choice: {}, generatedDays, previousPlan: null }, () => 'id');

  expect(plan.days.map((day) => day.dayNumber)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(plan.days[0].segments.map(({ kind }) => kind)).toEqual(['warmup', 'main', 'cooldown']);
});
