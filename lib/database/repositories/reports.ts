import { between, gt, min, or, sql } from 'drizzle-orm';

import type { DateKey } from '@/domain/time';

import type { Session } from '../database';
import { dailyActivity } from '../schema/activity';
import { waterEntries } from '../schema/water';

/** Skips empty days, which the first sync stores for dates before the phone counted steps. */
export async function findFirstActivityDate(session: Session): Promise<DateKey | null> {
  const [row] = await session
    .select({ date: dailyActivity.date })
    .from(dailyActivity)
    .where(or(gt(dailyActivity.steps, 0), gt(dailyActivity.kcal, 0)))
    .orderBy(dailyActivity.date)
    .limit(1);
  return row?.date ?? null;
}

export async function findFirstWaterDate(session: Session): Promise<DateKey | null> {
  const [row] = await session.select({ date: min(waterEntries.date) }).from(waterEntries);
  return row?.date ?? null;
}

/** Returns the millilitres of each date from `firstDate` to `lastDate` that has an entry. */
export async function sumWaterByDate(
  session: Session,
  firstDate: DateKey,
  lastDate: DateKey,
): Promise<Map<DateKey, number>> {
  const rows = await session
    .select({ date: waterEntries.date, ml: sql<number>`total(${waterEntries.ml})` })
    .from(waterEntries)
    .where(between(waterEntries.date, firstDate, lastDate))
    .groupBy(waterEntries.date);
  return new Map(rows.map(({ date, ml }) => [date, ml]));
}
