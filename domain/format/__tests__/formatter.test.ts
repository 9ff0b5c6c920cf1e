import { setTimeZone } from '@/test/time-zone';

import { createFormatter } from '../formatter';

const TODAY = '2027-01-10';

function createTestFormatter(languageTag, units = 'metric', uses24HourClock = true) {
  return createFormatter(
    { languageTag, defaultUnits: units, firstWeekday: 1, uses24HourClock },
    units,
  );
}

/** ICU versions differ in the kind of space before AM and PM. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

const british = createTestFormatter('en-GB');
const american = createTestFormatter('en-US', 'imperial', false);
const german = createTestFormatter('de-DE');

describe.each([
  [
    'en-GB metric',
    british,
    [
      ['formatNumber', [8000], '8,000'],
      ['formatNumber', [2.5], '3'],
      ['formatPercent', [0.124], '12%'],
      ['formatCount', [1, 'day'], '1 day'],
      ['formatCount', [1200, 'entry', 'entries'], '1,200 entries'],
      ['formatCompactNumber', [950], '950'],
      ['formatCompactNumber', [999.96], '1.0k'],
      ['formatCompactNumber', [8412], '8.4k'],
      ['formatCompactNumber', [11_020], '11.0k'],
      ['formatCompactNumber', [99_960], '100k'],
      ['formatCompactNumber', [999_600], '1.0M'],
      ['formatCompactMetric', ['distance', 4420], '4.4'],
      ['formatMetricParts', ['distance', 4400], { value: '4.40', unit: 'km' }],
      ['formatMetric', ['weight', 70], '70.0 kg'],
      ['formatMetric', ['water', 1250], '1,250 ml'],
      ['formatMetric', ['steps', 1], '1 step'],
      ['formatMetric', ['steps', 0], '0 steps'],
      ['formatMetric', ['calories', 249.6], '250 kcal'],
      ['formatMetric', ['activeMinutes', 48], '48 min'],
      ['formatSpokenMetric', ['weight', 70], '70 kilograms'],
      ['formatSpokenMetric', ['distance', 1000], '1 kilometre'],
      ['formatHeight', [170], '170 cm'],
      ['formatBmi', [25], '25.0'],
      ['formatPaceParts', [702], { value: '11:42', unit: '/km' }],
      ['formatPace', [719.6], '12:00 /km'],
      ['formatPace', [null], '– /km'],
      ['formatPace', [0], '– /km'],
      ['formatPace', [Infinity], '– /km'],
      ['formatPace', [NaN], '– /km'],
      ['formatSpokenPace', [702], '11 minutes 42 seconds per kilometre'],
      ['formatSpokenPace', [null], 'not available'],
      ['formatTimer', [1458.9], '24:18'],
      ['formatTimer', [3858], '1:04:18'],
      ['formatTimer', [-1], '0:00'],
      ['formatSpokenTimer', [61], '1 minute 1 second'],
      ['formatSpokenTimer', [0], '0 seconds'],
      ['formatMinutes', [36], '36 min'],
      ['formatMinutes', [125], '2 h 5 min'],
      ['formatMinutes', [119.6], '2 h'],
      ['formatSpokenMinutes', [125], '2 hours 5 minutes'],
      ['formatSpokenMinutes', [0], '0 minutes'],
      ['formatClockTime', ['13:05'], '13:05'],
      ['formatHour', [18], '18'],
      ['formatLongDate', [TODAY], 'Sunday, 10 January'],
      ['formatShortDate', ['2027-01-03', TODAY], '3 Jan'],
      ['formatShortDate', ['2026-12-27', TODAY], '27 Dec 2026'],
      ['formatRelativeDate', [TODAY, TODAY], 'Today'],
      ['formatRelativeDate', ['2026-12-31', '2027-01-01'], 'Yesterday'],
      ['formatRelativeDate', ['2027-01-08', TODAY], '8 Jan'],
      ['formatDateRange', ['2027-01-04', TODAY, TODAY], '4 – 10 January'],
      ['formatDateRange', [TODAY, TODAY, TODAY], '10 Jan'],
      ['formatDateRange', ['2027-01-26', '2027-02-01', TODAY], '26 Jan – 1 Feb'],
      ['formatDateRange', ['2026-12-28', '2027-01-03', TODAY], '28 Dec 2026 – 3 Jan'],
      ['formatMonth', [TODAY, 'short'], 'Jan'],
      ['formatMonthAndYear', [TODAY], 'January 2027'],
      ['formatWeekday', [TODAY, 'narrow'], 'S'],
      ['formatWeekday', [TODAY, 'short'], 'Sun'],
    ],
  ],
  [
    'en-US imperial',
    american,
    [
      ['formatMetric', ['distance', 5000], '3.11 mi'],
      ['formatMetric', ['water', 500], '16.9 fl oz'],
      ['formatMetric', ['water', 1892.7], '64 fl oz'],
      ['formatSpokenMetric', ['water', 500], '16.9 fluid ounces'],
      ['formatHeight', [170.18], '5 ft 7 in'],
      ['formatPace', [600], '16:06 /mi'],
      ['formatLongDate', [TODAY], 'Sunday, January 10'],
      ['formatDateRange', ['2027-01-04', TODAY, TODAY], 'January 4 – 10'],
    ],
  ],
  [
    'de-DE metric',
    german,
    [
      ['formatMetric', ['weight', 93.5], '93,5 kg'],
      ['formatNumber', [8000], '8.000'],
      ['formatCompactNumber', [8412], '8,4k'],
      ['formatDateRange', ['2027-01-04', TODAY, TODAY], '4 – 10. Januar'],
    ],
  ],
])('%s', (_name, formatter, cases) => {
  test.each(cases)('%s(%p) returns %p', (method, parameters, expected) => {
    expect(formatter[method](...parameters)).toEqual(expected);
  });
});

test('shows midnight as hour zero on a 24-hour clock in a 12-hour locale', () => {
  expect(createTestFormatter('en-US').formatClockTime('00:05')).toBe('00:05');
});

test('shows noon as hour 12 on a 12-hour clock in a 24-hour locale', () => {
  const formatter = createTestFormatter('en-GB', 'metric', false);
  expect(normalizeSpaces(formatter.formatClockTime('12:05'))).toBe('12:05 pm');
});

test('uses the Gregorian calendar in a locale that defaults to another', () => {
  expect(createTestFormatter('th-TH').formatMonthAndYear(TODAY)).toContain('2027');
});

test('follows a time zone change after the first use', () => {
  const timeMs = Date.UTC(2027, 0, 10, 13, 5);
  expect(british.formatTime(timeMs)).toBe('13:05');
  setTimeZone('Asia/Kolkata');
  expect(british.formatTime(timeMs)).toBe('18:35');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps a date unchanged in %s',
  (timeZone) => {
    const expected = british.formatLongDate(TODAY);
    setTimeZone(timeZone);
    expect(british.formatLongDate(TODAY)).toBe(expected);
  },
);
