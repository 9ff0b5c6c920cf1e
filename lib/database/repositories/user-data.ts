import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from '../database';
import { dailyActivity, hourlySteps } from '../schema/activity';
import { installations, planDays, plans, segments } from '../schema/plans';
import { profiles } from '../schema/profile';
import { reminders } from '../schema/reminders';
import { segmentSkips } from '../schema/sessions';
import { routePoints, walkIntervals, walks, walkSteps } from '../schema/walks';
import { waterEntries } from '../schema/water';
import { weightEntries } from '../schema/weight';

/**
 * The tables that a backup holds and that restoring and erasing replace, parents first.
 * Only the purchase tables are left out.
 */
export const USER_DATA_TABLES: readonly SQLiteTable[] = [
  profiles,
  installations,
  reminders,
  dailyActivity,
  hourlySteps,
  waterEntries,
  weightEntries,
  plans,
  planDays,
  segments,
  walks,
  walkIntervals,
  walkSteps,
  routePoints,
  segmentSkips,
];

export async function deleteUserData(session: Session): Promise<void> {
  for (const table of [...USER_DATA_TABLES].reverse()) await session.delete(table);
}
