import type { DateKey } from '@/domain/time';
import type { WaterEntry } from '@/domain/water/water-entry';
import type { WaterProgress } from '@/domain/water/water-progress';

import type { Session } from '../database/database';
import { getWaterTotalMl, listWaterEntries } from '../database/repositories/water';
import { resolveDays } from '../steps/resolve-days';

export interface WaterDay extends WaterProgress {
  /** Newest first. */
  entries: WaterEntry[];
}

/** Reads the entries of `date` and the goal that applied on it, which Reports shows too. */
export async function readWaterDay(session: Session, date: DateKey): Promise<WaterDay> {
  const [day] = await resolveDays(session, date, date);
  if (!day) throw new Error(`resolveDays returned no day for date ${date}`);
  return {
    entries: await listWaterEntries(session, date),
    totalMl: await getWaterTotalMl(session, date),
    goalMl: day.waterGoalMl,
  };
}
