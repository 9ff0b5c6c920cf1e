import { desc, eq, sql } from 'drizzle-orm';

import type { DateKey } from '@/domain/time';
import type { WaterEntry } from '@/domain/water/water-entry';

import type { Session } from '../database';
import { waterEntries } from '../schema/water';

/** Returns the total of `date` in millilitres: 0 when it has no entry. */
export async function getWaterTotalMl(session: Session, date: DateKey): Promise<number> {
  const row = await session
    .select({ totalMl: sql<number>`total(${waterEntries.ml})` })
    .from(waterEntries)
    .where(eq(waterEntries.date, date))
    .get();
  return row?.totalMl ?? 0;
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
