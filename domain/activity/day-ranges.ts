import { addDaysToKey, getLocalDayRange, parseDateKey, toDateKey } from '../date-keys';
import { clampToLimits } from '../input/limits';
import { type DateKey, MINUTE_MS } from '../time';
import type { DayRange } from './day';

/** UTC offsets span 26 hours, so one instant can have local dates that are two days apart. */
export const MAX_ZONE_SHIFT_DAY_COUNT = 2;

export function getMinuteStartMs(timeMs: number): number {
  return timeMs - (timeMs % MINUTE_MS);
}

function getDayStartMs(date: DateKey, storedDays: readonly DayRange[]): number {
  const previousDay = storedDays.findLast((day) => day.date < date);
  const nextDay = storedDays.find((day) => day.date >= date);
  if (nextDay?.date === date) return nextDay.startMs;
  if (previousDay?.date === addDaysToKey(date, -1)) return previousDay.endMs;
  return clampToLimits(parseDateKey(date).getTime(), {
    min: previousDay?.endMs ?? -Infinity,
    max: nextDay?.startMs ?? Infinity,
  });
}

/**
 * Returns the range of a `date` that is not stored: midnight to midnight, adjusted to leave no gap
 * or overlap with `storedDays`, which are in date order and may be from other time zones.
 */
export function fitDayRange(date: DateKey, storedDays: readonly DayRange[]): DayRange {
  return {
    date,
    startMs: getDayStartMs(date, storedDays),
    endMs: getDayStartMs(addDaysToKey(date, 1), storedDays),
  };
}

/**
 * Returns the end of the latest stored day in the current time zone. A day whose date is not over
 * runs until its local midnight. A day that eastward travel cut short ends with the current minute,
 * since it already holds the steps up to `nowMs`.
 */
export function getLatestDayEndMs(latestDay: DayRange, nowMs: number): number {
  if (latestDay.date >= toDateKey(nowMs)) return getLocalDayRange(latestDay.date).endMs;
  return Math.min(latestDay.endMs, getMinuteStartMs(nowMs) + MINUTE_MS);
}
