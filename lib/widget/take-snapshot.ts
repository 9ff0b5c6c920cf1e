import { toDateKey } from '@/domain/date-keys';
import type { WidgetSnapshot } from '@/domain/widget/snapshot';

import type { Session } from '../database/database';
import { findDay } from '../database/repositories/days';
import { findProfile } from '../database/repositories/profile';
import { dailyActivity } from '../database/schema/activity';
import { profiles } from '../database/schema/profile';

export const SNAPSHOT_TABLES = [profiles, dailyActivity];

/** Returns null when there is no profile. */
export async function takeSnapshot(
  session: Session,
  nowMs: number,
): Promise<WidgetSnapshot | null> {
  const profile = await findProfile(session);
  if (!profile) return null;
  const date = toDateKey(nowMs);
  const day = await findDay(session, date);
  return {
    date,
    takenAtMs: nowMs,
    style: profile.widgetStyle,
    units: profile.units,
    stepGoal: profile.stepGoal,
    steps: day?.steps ?? 0,
    distanceM: day?.distanceM ?? 0,
    kcal: day?.kcal ?? 0,
  };
}
