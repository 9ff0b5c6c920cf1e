import type { Day } from '@/domain/activity/day';
import {
  getLatestDayEndMs,
  getMinuteStartMs,
  MAX_ZONE_SHIFT_DAY_COUNT,
} from '@/domain/activity/day-ranges';
import { addDaysToKey, toDateKey } from '@/domain/date-keys';
import { type DateKey, MINUTE_MS } from '@/domain/time';

import type { Session } from '../database/database';
import { findDay, listDays } from '../database/repositories/days';
import { recalculateDay } from './recalculate-days';
import { resolveDays } from './resolve-days';

/**
 * Fits the latest day to the current time zone, stores the current day if it is new, and returns
 * its date. After westward travel that date can be ahead of the local one, until they meet again.
 */
export async function openCurrentDay(session: Session, nowMs: number): Promise<DateKey> {
  const localDate = toDateKey(nowMs);
  const nearbyDays = await listDays(
    session,
    addDaysToKey(localDate, -MAX_ZONE_SHIFT_DAY_COUNT),
    addDaysToKey(localDate, MAX_ZONE_SHIFT_DAY_COUNT + 1),
  );
  const nextMinuteMs = getMinuteStartMs(nowMs) + MINUTE_MS;
  const latestDay = nearbyDays.findLast((day) => day.startMs <= nextMinuteMs);
  // A later day exists only after the clock was set back. Its bounds stay as they are.
  if (latestDay && latestDay === nearbyDays.at(-1)) await fitDayEnd(session, latestDay, nowMs);

  const date = latestDay && latestDay.date > localDate ? latestDay.date : localDate;
  if (!(await findDay(session, date))) {
    for (const day of await resolveDays(session, date, date)) await recalculateDay(session, day);
  }
  return date;
}

async function fitDayEnd(session: Session, day: Day, nowMs: number): Promise<void> {
  const endMs = getLatestDayEndMs(day, nowMs);
  if (endMs !== day.endMs) await recalculateDay(session, { ...day, endMs });
}
