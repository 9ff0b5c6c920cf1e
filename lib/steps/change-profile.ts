import { pickDaySettings } from '@/domain/activity/day';
import type { Profile } from '@/domain/profile';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database/database';
import { listDaysFrom } from '../database/repositories/days';
import { getProfile, updateProfile } from '../database/repositories/profile';
import { updateBmiSince } from '../database/repositories/weight';
import { recalculateDay } from './recalculate-days';

/** Saves `changes`. New goals and body measurements apply to `today` and later days only. */
export async function changeProfile(
  session: Session,
  changes: Partial<Profile>,
  today: DateKey,
): Promise<void> {
  await updateProfile(session, changes);
  if (changes.heightCm !== undefined) await updateBmiSince(session, today, changes.heightCm);
  const settings = pickDaySettings(await getProfile(session));
  for (const day of await listDaysFrom(session, today)) {
    await recalculateDay(session, { ...day, ...settings });
  }
}
