import type { Day } from '@/domain/activity/day';
import { applyDayTotals } from '@/domain/activity/day-totals';
import type { TimeRange } from '@/domain/time';

import type { Session } from '../database/database';
import { saveDay } from '../database/repositories/days';
import { sumWalkTotals } from '../database/repositories/walk-totals';
import { resolveDaysInRange } from './resolve-days';

/** Saves `day` with totals derived from its step counts, body measurements and walks. */
export async function recalculateDay(session: Session, day: Day): Promise<void> {
  await saveDay(session, applyDayTotals(day, await sumWalkTotals(session, day)));
}

/** Recomputes the totals of the days that overlap `range`, after a walk in it changed. */
export async function recalculateDays(session: Session, range: TimeRange): Promise<void> {
  for (const day of await resolveDaysInRange(session, range)) await recalculateDay(session, day);
}
