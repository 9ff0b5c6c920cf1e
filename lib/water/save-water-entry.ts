import type { DateKey } from '@/domain/time';
import type { WaterEntry } from '@/domain/water/water-entry';
import { isWaterGoalMet } from '@/domain/water/water-progress';

import type { Session } from '../database/database';
import { getProfile } from '../database/repositories/profile';
import { getWaterTotalMl, upsertWaterEntry } from '../database/repositories/water';
import type { KeyValueStorage } from '../device/system';
import type { RuntimeCore } from '../runtime/core';

const CELEBRATED_DATE_KEY = 'water-celebrated-date';

/**
 * Adds or replaces `entry`; repeating the call is safe. `shouldCelebrate` is true for the first
 * save of each day that takes today's total to its goal.
 */
export async function saveWaterEntry(
  { database, services, today }: RuntimeCore,
  entry: WaterEntry,
): Promise<{ shouldCelebrate: boolean }> {
  const isToday = entry.date === today.store.getState().date;
  const hasReachedGoal = await database.write(async (session) => {
    const wasGoalMet = await isProfileGoalMet(session, entry.date);
    await upsertWaterEntry(session, entry);
    return isToday && !wasGoalMet && isProfileGoalMet(session, entry.date);
  });
  return {
    shouldCelebrate: hasReachedGoal && (await claimCelebration(services.storage, entry.date)),
  };
}

async function isProfileGoalMet(session: Session, date: DateKey): Promise<boolean> {
  const { waterGoalMl, units } = await getProfile(session);
  const totalMl = await getWaterTotalMl(session, date);
  return isWaterGoalMet({ totalMl, goalMl: waterGoalMl }, units);
}

/** Records the celebration of `date`, and returns false when it was already recorded. */
async function claimCelebration(storage: KeyValueStorage, date: DateKey): Promise<boolean> {
  if ((await storage.getItem(CELEBRATED_DATE_KEY)) === date) return false;
  await storage.setItem(CELEBRATED_DATE_KEY, date);
  return true;
}
