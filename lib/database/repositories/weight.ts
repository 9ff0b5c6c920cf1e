import { between, desc, eq, gte, lt, min, or } from 'drizzle-orm';

import { calculateBmi } from '@/domain/body/bmi';
import type { DatedWeight, WeightEntry } from '@/domain/body/weight-entry';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database';
import { weightEntries } from '../schema/weight';

/** Inserts `entry`, replacing the rows that have its id or its date. */
export async function replaceWeightEntry(session: Session, entry: WeightEntry): Promise<void> {
  await session
    .delete(weightEntries)
    .where(or(eq(weightEntries.id, entry.id), eq(weightEntries.date, entry.date)));
  await session.insert(weightEntries).values(entry);
}

export async function deleteWeightEntry(session: Session, id: string): Promise<void> {
  await session.delete(weightEntries).where(eq(weightEntries.id, id));
}

/** Recalculates the BMI of the entries dated `firstDate` or later for a new `heightCm`. */
export async function updateBmiSince(
  session: Session,
  firstDate: DateKey,
  heightCm: number,
): Promise<void> {
  const entries = await session
    .select()
    .from(weightEntries)
    .where(gte(weightEntries.date, firstDate));
  for (const { id, kg } of entries) {
    const bmi = calculateBmi({ weightKg: kg, heightCm });
    await session.update(weightEntries).set({ bmi }).where(eq(weightEntries.id, id));
  }
}

/** Lists at most `limit` entries, newest first. */
export function listLatestWeightEntries(session: Session, limit: number): Promise<WeightEntry[]> {
  return session.select().from(weightEntries).orderBy(desc(weightEntries.date)).limit(limit);
}

/** Lists the weights from `firstDate` to `lastDate` inclusive, oldest first. */
export function listWeights(
  session: Session,
  firstDate: DateKey,
  lastDate: DateKey,
): Promise<DatedWeight[]> {
  return session
    .select({ date: weightEntries.date, kg: weightEntries.kg })
    .from(weightEntries)
    .where(between(weightEntries.date, firstDate, lastDate))
    .orderBy(weightEntries.date);
}

export async function findWeightEntryOn(
  session: Session,
  date: DateKey,
): Promise<WeightEntry | null> {
  return (
    (await session.select().from(weightEntries).where(eq(weightEntries.date, date)).get()) ?? null
  );
}

/** Returns the newest entry that is dated before `date`. */
export async function findWeightEntryBefore(
  session: Session,
  date: DateKey,
): Promise<WeightEntry | null> {
  const [entry] = await session
    .select()
    .from(weightEntries)
    .where(lt(weightEntries.date, date))
    .orderBy(desc(weightEntries.date))
    .limit(1);
  return entry ?? null;
}

export async function findFirstWeightDate(session: Session): Promise<DateKey | null> {
  const [row] = await session.select({ date: min(weightEntries.date) }).from(weightEntries);
  return row?.date ?? null;
}
