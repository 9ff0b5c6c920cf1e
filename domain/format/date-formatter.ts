import { addDaysToKey } from '../date-keys';
import type { LocaleSettings } from '../locale';
import { memoizeByKey } from '../memoize';
import type { DateKey } from '../time';

export type NameWidth = 'narrow' | 'short' | 'long';

export interface DateFormatter {
  /** "13:05" or "1:05 PM", in the phone's current time zone. */
  formatTime(timeMs: number): string;
  /** As `formatTime`, for a `clockTime` in the form HH:MM. */
  formatClockTime(clockTime: string): string;
  /** A chart label for an `hour` from 0 to 23: "13" or "1 PM". */
  formatHour(hour: number): string;
  /** "Sunday, 10 January". */
  formatLongDate(date: DateKey): string;
  /** "3 Jan", or "27 Dec 2026" when the year differs from that of `today`. */
  formatShortDate(date: DateKey, today: DateKey): string;
  /** "Today", "Yesterday" or the short date. */
  formatRelativeDate(date: DateKey, today: DateKey): string;
  /** "4 – 10 January" within one month of the current year, otherwise two short dates. */
  formatDateRange(firstDate: DateKey, lastDate: DateKey, today: DateKey): string;
  /** "J", "Jan" or "January". */
  formatMonth(date: DateKey, width: NameWidth): string;
  /** "January 2027". */
  formatMonthAndYear(date: DateKey): string;
  /** "S", "Sun" or "Sunday". */
  formatWeekday(date: DateKey, width: NameWidth): string;
}

const PATTERNS = {
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  day: { day: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  narrowMonth: { month: 'narrow' },
  shortMonth: { month: 'short' },
  longMonth: { month: 'long' },
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Pattern = keyof typeof PATTERNS;

function isSameYear(firstDate: DateKey, secondDate: DateKey): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

function isSameMonth(firstDate: DateKey, secondDate: DateKey): boolean {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/**
 * An Intl.DateTimeFormat keeps the time zone of its creation. The cached instances therefore use
 * UTC and receive local calendar fields as UTC fields, which stays correct after a zone change.
 */
export function createDateFormatter(locale: LocaleSettings): DateFormatter {
  const getFormat = memoizeByKey(
    (pattern: Pattern) =>
      new Intl.DateTimeFormat(locale.languageTag, {
        ...PATTERNS[pattern],
        timeZone: 'UTC',
        // Reports group by Gregorian month, whatever the default calendar of the locale.
        calendar: 'gregory',
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
      }),
  );

  function formatDate(date: DateKey, pattern: Pattern): string {
    return getFormat(pattern).format(Date.parse(`${date}T00:00:00Z`));
  }

  function formatTime(timeMs: number): string {
    const time = new Date(timeMs);
    return getFormat('time').format(Date.UTC(2000, 0, 1, time.getHours(), time.getMinutes()));
  }

  function formatShortDate(date: DateKey, today: DateKey): string {
    return formatDate(date, isSameYear(date, today) ? 'shortDate' : 'shortDateWithYear');
  }

  function formatRelativeDate(date: DateKey, today: DateKey): string {
    if (date === today) return 'Today';
    return date === addDaysToKey(today, -1) ? 'Yesterday' : formatShortDate(date, today);
  }

  // Hermes does not implement Intl.DateTimeFormat.prototype.formatRange.
  function formatDateRange(firstDate: DateKey, lastDate: DateKey, today: DateKey): string {
    if (firstDate === lastDate) return formatShortDate(firstDate, today);
    if (!isSameMonth(firstDate, lastDate) || !isSameYear(lastDate, today)) {
      return `${formatShortDate(firstDate, today)} – ${formatShortDate(lastDate, today)}`;
    }
    const firstDay = formatDate(firstDate, 'day');
    const firstDayAndMonth = formatDate(firstDate, 'dayAndMonth');
    return firstDayAndMonth.startsWith(firstDay)
      ? `${firstDay} – ${formatDate(lastDate, 'dayAndMonth')}`
      : `${firstDayAndMonth} – ${formatDate(lastDate, 'day')}`;
  }

  return {
    formatTime,
    formatShortDate,
    formatRelativeDate,
    formatDateRange,
    formatClockTime: (clockTime) =>
      getFormat('time').format(Date.parse(`2000-01-01T${clockTime}:00Z`)),
    formatHour: (hour) => getFormat('hour').format(Date.UTC(2000, 0, 1, hour)),
    formatLongDate: (date) =>
      `${formatDate(date, 'longWeekday')}, ${formatDate(date, 'dayAndMonth')}`,
    formatMonth: (date, width) => formatDate(date, `${width}Month`),
    formatMonthAndYear: (date) => formatDate(date, 'monthAndYear'),
    formatWeekday: (date, width) => formatDate(date, `${width}Weekday`),
  };
}
