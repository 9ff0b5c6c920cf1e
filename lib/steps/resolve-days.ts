import { createEmptyDay, type Day } from '@/domain/activity/day';
import { fitDayRange, MAX_ZONE_SHIFT_DAY_COUNT } from '@/domain/activity/day-ranges';
import { addDaysToKey, listDateKeys, toDateKey } from '@/domain/date-keys';
import { type DateKey, getOverlapMs, type TimeRange } from '@/domain/time';

import type { Session } from '../database/database';
import { findFirstDayAfter, findLatestDayBefore, listDays } from '../database/repositories/days';
import { getProfile } from '../database/repositories/profile';

/**
 * Returns one day per date: the stored one, or an unsaved empty one. An empty past day takes the
 * goals of the last day stored before it, so that a later change of goal does not apply to it.
 */
export async function resolveDays(
  session: Session,
  firstDate: DateKey,
  lastDate: DateKey,
): Promise<Day[]> {
  const profile = await getProfile(session);
  const storedDays = [
    await findLatestDayBefore(session, firstDate),
    ...(await listDays(session, firstDate, lastDate)),
    await findFirstDayAfter(session, lastDate),
  ].filter((day) => day !== null);
  return listDateKeys(firstDate, lastDate).map((date) => {
    const nextDay = storedDays.find((day) => day.date >= date);
    if (nextDay?.date === date) return nextDay;
    const previousDay = storedDays.findLast((day) => day.date < date);
    const settings = nextDay ? (previousDay ?? nextDay) : profile;
    return createEmptyDay(fitDayRange(date, storedDays), settings);
  });
}

/** As `resolveDays`, for the days whose bounds overlap `range`. */
export async function resolveDaysInRange(session: Session, range: TimeRange): Promise<Day[]> {
  const days = await resolveDays(
    session,
    addDaysToKey(toDateKey(range.startMs), -MAX_ZONE_SHIFT_DAY_COUNT),
    addDaysToKey(toDateKey(range.endMs), MAX_ZONE_SHIFT_DAY_COUNT),
  );
  return days.filter((day) => getOverlapMs(day, range) > 0);
}
