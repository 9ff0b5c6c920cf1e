import { setDay } from 'date-fns/setDay';

import type { IconName } from '@/components/ui/icon';
import { parseDateKey, toDateKey } from '@/domain/date-keys';
import type { NameWidth } from '@/domain/format/date-formatter';
import type { Formatter } from '@/domain/format/formatter';
import type { ReminderKind, ReminderSchedule } from '@/domain/reminders/reminder';
import type { ColorToken } from '@/lib/theme';

interface ReminderStyle {
  title: string;
  sheetTitle: string;
  icon: IconName;
  color: ColorToken;
}

export const REMINDER_STYLES: Record<ReminderKind, ReminderStyle> = {
  walk: {
    title: 'Daily walk nudge',
    sheetTitle: 'Daily walk nudge',
    icon: 'walk',
    color: 'distance',
  },
  progress: {
    title: 'Step progress',
    sheetTitle: 'Step progress',
    icon: 'footsteps',
    color: 'steps',
  },
  water: {
    title: 'Remind me to drink',
    sheetTitle: 'Water reminders',
    icon: 'water',
    color: 'water',
  },
  weighin: {
    title: 'Weekly weigh-in',
    sheetTitle: 'Weekly weigh-in',
    icon: 'scale',
    color: 'weight',
  },
};

/** Any date serves: only the names of the days in its week are used. */
const REFERENCE_DATE = '2001-01-10';

export function formatWeekdayName(weekday: number, width: NameWidth, formatter: Formatter): string {
  return formatter.formatWeekday(toDateKey(setDay(parseDateKey(REFERENCE_DATE), weekday)), width);
}

/** Returns the subtitle of a reminder's switch. */
export function describeReminder(
  { time, endTime, weekday }: ReminderSchedule,
  { formatClockTime }: Formatter,
): string {
  if (weekday !== null) return 'Keeps your trend current';
  if (endTime === null) return 'A prompt to get outside';
  return `${formatClockTime(time)} to ${formatClockTime(endTime)}`;
}

/** Returns the text of the row that opens a reminder's schedule. */
export function describeSchedule(
  { time, intervalMin, weekday }: ReminderSchedule,
  formatter: Formatter,
): { title: string; value: string } {
  if (intervalMin !== null) {
    const interval = intervalMin === 60 ? 'hour' : formatter.formatSpokenMinutes(intervalMin);
    return { title: 'Interval', value: `Every ${interval}` };
  }
  const clockTime = formatter.formatClockTime(time);
  if (weekday === null) return { title: 'Time', value: clockTime };
  return { title: 'When', value: `${formatWeekdayName(weekday, 'long', formatter)}, ${clockTime}` };
}
