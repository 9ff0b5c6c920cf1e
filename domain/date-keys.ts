import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateKey, TimeRange } from './time';

/** Returns the calendar date of `time` in the phone's current time zone. */
export function toDateKey(time: number | Date): DateKey {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns the first instant of `date` in the phone's current time zone. */
export function parseDateKey(date: DateKey): Date {
  return parseISO(date);
}

export function addDaysToKey(date: DateKey, dayCount: number): DateKey {
  return toDateKey(addDays(parseDateKey(date), dayCount));
}

/** Returns the number of days from `firstDate` to `lastDate`: 0 when they are equal. */
export function countDaysBetween(firstDate: DateKey, lastDate: DateKey): number {
  return differenceInCalendarDays(parseDateKey(lastDate), parseDateKey(firstDate));
}

/** Lists the dates from `firstDate` to `lastDate` inclusive: none when `lastDate` is earlier. */
export function listDateKeys(firstDate: DateKey, lastDate: DateKey): DateKey[] {
  if (lastDate < firstDate) return [];
  const interval = { start: parseDateKey(firstDate), end: parseDateKey(lastDate) };
  return eachDayOfInterval(interval).map(toDateKey);
}

/** Returns the range from midnight to midnight of `date` in the phone's current time zone. */
export function getLocalDayRange(date: DateKey): TimeRange {
  return {
    startMs: parseDateKey(date).getTime(),
    endMs: parseDateKey(addDaysToKey(date, 1)).getTime(),
  };
}
