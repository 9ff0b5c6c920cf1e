import { asc, between, desc, eq, gt, gte, lt } from 'drizzle-orm';

import type { Day } from '@/domain/activity/day';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database';
import { dailyActivity } from '../schema/activity';

export async function findDay(session: Session, date: DateKey): Promise<Day | null> {
  const day = await session.select().from(dailyActivity).where(eq(dailyActivity.date, date)).get();
  return day ?? null;
}

export async function findLatestDayBefore(session: Session, date: DateKey): Promise<Day | null> {
  const [day] = await session
    .select()
    .from(dailyActivity)
    .where(lt(dailyActivity.date, date))
    .orderBy(desc(dailyActivity.date))
    .limit(1);
  return day ?? null;
}

export async function findFirstDayAfter(session: Session, date: DateKey): Promise<Day | null> {
  const [day] = await session
    .select()
    .from(dailyActivity)
    .where(gt(dailyActivity.date, date))
    .orderBy(asc(dailyActivity.date))
    .limit(1);
  return day ?? null;
}

/** Lists the stored days, in order. A date with no activity and no app launch has no row. */
export function listDays(session: Session, firstDate: DateKey, lastDate: DateKey): Promise<Day[]> {
  return session
    .select()
    .from(dailyActivity)
    .where(between(dailyActivity.date, firstDate, lastDate))
    .orderBy(asc(dailyActivity.date));
}

export function listDaysFrom(session: Session, firstDate: DateKey): Promise<Day[]> {
  return session.select().from(dailyActivity).where(gte(dailyActivity.date, firstDate));
}

export async function saveDay(session: Session, day: Day): Promise<void> {
  await session
    .insert(dailyActivity)
    .values(day)
    .onConflictDoUpdate({ target: dailyActivity.date, set: day });
}

export async function markGoalCelebrated(session: Session, date: DateKey): Promise<void> {
  await session
    .update(dailyActivity)
    .set({ goalCelebrated: true })
    .where(eq(dailyActivity.date, date));
}
