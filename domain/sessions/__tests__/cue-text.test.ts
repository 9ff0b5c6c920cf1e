import { buildSegments } from '@/test/sessions/sample-segments';

import { createFormatter } from '../../format/formatter';
import { findDueCue } from '../cue-schedule';
import { composeCueText } from '../cue-text';
import { getTargetCadenceSpm } from '../effort';
import { buildTimeline } from '../timeline';

const LOCALE = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };
const TIMELINE = buildTimeline(buildSegments(), []);
const GPS_READING = {
  speedMps: 1.39,
  paceSecPerKm: 720,
  cadenceSpm: 114,
  isPaceGpsBacked: true,
  strideSource: 'height',
};
const CORRECTION = /pick up the pace|ease off/i;

/** Returns the text of a pace check in a main set with a target of 720 s/km. */
function composePaceCheck(reading, { checkIndex = 1, units = 'metric' } = {}) {
  const cue = findDueCue(TIMELINE, 300 + 60 * checkIndex, { segmentOrder: 1, checkIndex: 0 });
  return composeCueText(cue, { ...GPS_READING, ...reading }, createFormatter(LOCALE, units));
}

test.each([
  [720, /^Nice and steady/],
  [793, /^Pick up the pace/],
  [647, /^Ease off/],
])('field case 15: a pace of %d s/km against 720 gives %s', (paceSecPerKm, expected) => {
  expect(composePaceCheck({ paceSecPerKm })).toMatch(expected);
});

test.each([792, 648])('a pace of %d s/km, exactly 10%% off, is not corrected', (paceSecPerKm) => {
  expect(composePaceCheck({ paceSecPerKm })).not.toMatch(CORRECTION);
});

test('an imperial walker hears the pace per mile', () => {
  expect(composePaceCheck({}, { units: 'imperial' })).toContain('19 minutes 19 seconds per mile');
});

test('consecutive encouragements differ', () => {
  const texts = [1, 2, 3, 4].map((checkIndex) => composePaceCheck({}, { checkIndex }));

  expect(new Set(texts).size).toBe(4);
});

test('the fifth pace check gives the time left', () => {
  expect(composePaceCheck({}, { checkIndex: 5 })).toMatch(/15 minutes to go\.$/);
});

test('a stopped walker hears nothing', () => {
  expect(composePaceCheck({ speedMps: 0.4, paceSecPerKm: null })).toBeNull();
});

test('without any measurement the coach only encourages', () => {
  const reading = { speedMps: null, paceSecPerKm: null, cadenceSpm: null };

  expect(composePaceCheck(reading)).toBe('Nice and steady.');
});

test.each([
  [114, 'Nice and steady. You’re at 114 steps a minute.'],
  [100, 'Pick up the pace. You’re at 100 steps a minute. Aim for 114 steps a minute.'],
  [128, 'Ease off a little. You’re at 128 steps a minute. Aim for 114 steps a minute.'],
])('without GPS or a learned stride, a cadence of %d is judged', (cadenceSpm, expected) => {
  expect(composePaceCheck({ isPaceGpsBacked: false, paceSecPerKm: 830, cadenceSpm })).toBe(
    expected,
  );
});

test('without GPS, the pace from a learned stride is judged', () => {
  const reading = { isPaceGpsBacked: false, strideSource: 'previous-walk', paceSecPerKm: 830 };

  expect(composePaceCheck(reading)).toMatch(/^Pick up the pace/);
});

test('the steady paces of the five levels have their target cadences', () => {
  expect([860, 780, 710, 660, 610].map(getTargetCadenceSpm)).toEqual([100, 108, 115, 120, 125]);
});
