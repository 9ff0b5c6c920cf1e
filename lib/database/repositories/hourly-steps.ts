import { asc, eq } from 'drizzle-orm';

import type { DateKey } from '@/domain/time';

import { insertInBatches } from '../batches';
import type { Session } from '../database';
import { hourlySteps } from '../schema/activity';
import { findDay } from './days';

export type HourRow = typeof hourlySteps.$inferSelect;

export function listHourRows(session: Session, date: DateKey): Promise<HourRow[]> {
  return session
    .select()
    .from(hourlySteps)
    .where(eq(hourlySteps.date, date))
    .orderBy(asc(hourlySteps.startMs));
}

export async function replaceHourRows(
  session: Session,
  date: DateKey,
  rows: HourRow[],
): Promise<void> {
  await session.delete(hourlySteps).where(eq(hourlySteps.date, date));
  await insertInBatches(session, hourlySteps, rows);
}

/** Lists the hours of the source with the higher count, so that they sum to the day's steps. */
export async function listHourlySteps(
  session: Session,
  date: DateKey,
): Promise<{ startMs: number; steps: number }[]> {
  const day = await findDay(session, date);
  if (!day) return [];
  const column = day.healthSteps > day.sensorSteps ? 'healthSteps' : 'sensorSteps';
  const rows = await listHourRows(session, date);
  return rows.map((row) => ({ startMs: row.startMs, steps: row[column] }));
}
