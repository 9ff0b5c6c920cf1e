import { asc, desc, eq, lte, sql } from 'drizzle-orm';

import type { DateKey } from '@/domain/time';
import type { WaterEntry } from '@/domain/water/water-entry';

import type { Session } from '../database';
import { dailyActivity } from '../schema/activity';
import { waterEntries } from '../schema/water';
import { getProfile } from './profile';

/** Returns the total of `date` in millilitres: 0 when it has no entry. */
export async function getWaterTotalMl(session: Session, date: DateKey): Promise<number> {
  const row = await session
    .select({ totalMl: sql<number>`total(${waterEntries.ml})` })
    .from(waterEntries)
    .where(eq(waterEntries.date, date))
    .get();
  return row?.totalMl ?? 0;
}

/** Returns the goal that applied on `date`. A date before the first stored day has that day's goal. */
export async function getWaterGoalMl(
  session: Session,
  date: DateKey,
  today: DateKey,
): Promise<number> {
  const storedDay = date < today ? await findNearestDay(session, date) : undefined;
  return (storedDay ?? (await getProfile(session))).waterGoalMl;
}

async function findNearestDay(
  session: Session,
  date: DateKey,
): Promise<{ waterGoalMl: number } | undefined> {
  const columns = { waterGoalMl: dailyActivity.waterGoalMl };
  const latestDay = await session
    .select(columns)
    .from(dailyActivity)
    .where(lte(dailyActivity.date, date))
    .orderBy(desc(dailyActivity.date))
    .limit(1)
    .get();
  if (latestDay) return latestDay;
  return session
    .select(columns)
    .from(dailyActivity)
    .orderBy(asc(dailyActivity.date))
    .limit(1)
    .get();
}

/** Lists the entries of `date`, newest first. */
export function listWaterEntries(session: Session, date: DateKey): Promise<WaterEntry[]> {
  return session
    .select()
    .from(waterEntries)
    .where(eq(waterEntries.date, date))
    .orderBy(desc(waterEntries.atMs), desc(sql`rowid`));
}

/** Inserts `entry`, or replaces the entry that has its id. */
export async function upsertWaterEntry(session: Session, entry: WaterEntry): Promise<void> {
  await session
    .insert(waterEntries)
    .values(entry)
    .onConflictDoUpdate({ target: waterEntries.id, set: entry });
}

export async function deleteWaterEntry(session: Session, id: string): Promise<void> {
  await session.delete(waterEntries).where(eq(waterEntries.id, id));
}
