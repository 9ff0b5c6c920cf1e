import { eq } from 'drizzle-orm';

import type {
  ExportedDay,
  ExportedWalk,
  ExportedWater,
  ExportedWeight,
} from '@/domain/export/export-tables';

import type { Session } from '../database';
import { dailyActivity } from '../schema/activity';
import { planDays } from '../schema/plans';
import { walks } from '../schema/walks';
import { waterEntries } from '../schema/water';
import { weightEntries } from '../schema/weight';

// Each function lists the whole history, oldest first.

export function listExportedDays(session: Session): Promise<ExportedDay[]> {
  return session.select().from(dailyActivity).orderBy(dailyActivity.date);
}

export function listExportedWalks(session: Session): Promise<ExportedWalk[]> {
  const { startedAtMs, type, durationSec, steps, distanceM, kcal } = walks;
  return session
    .select({ startedAtMs, type, durationSec, steps, distanceM, kcal, planTheme: planDays.theme })
    .from(walks)
    .leftJoin(planDays, eq(planDays.id, walks.planDayId))
    .where(eq(walks.status, 'finished'))
    .orderBy(startedAtMs);
}

export function listExportedWater(session: Session): Promise<ExportedWater[]> {
  return session.select().from(waterEntries).orderBy(waterEntries.date, waterEntries.atMs);
}

export function listExportedWeights(session: Session): Promise<ExportedWeight[]> {
  return session.select().from(weightEntries).orderBy(weightEntries.date);
}
