import { calculateBmi } from '@/domain/body/bmi';
import type { WeightEntry } from '@/domain/body/weight-entry';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database/database';
import { getProfile } from '../database/repositories/profile';
import {
  deleteWeightEntry,
  listLatestWeightEntries,
  replaceWeightEntry,
} from '../database/repositories/weight';
import { changeProfile } from '../steps/change-profile';

/**
 * Saves the one weight of `entry.date`, and keeps the profile at the latest weight. It replaces
 * any other entry on that date. Pass the id of a stored entry to edit that entry.
 */
export async function saveWeight(
  session: Session,
  entry: Omit<WeightEntry, 'bmi'>,
  today: DateKey,
): Promise<void> {
  if (entry.date > today) throw new RangeError(`date ${entry.date} is after today, ${today}`);
  const { heightCm } = await getProfile(session);
  const bmi = calculateBmi({ weightKg: entry.kg, heightCm });
  await restoreWeight(session, { ...entry, bmi }, today);
}

/** Stores `entry` unchanged, including its BMI, as Undo requires. */
export async function restoreWeight(
  session: Session,
  entry: WeightEntry,
  today: DateKey,
): Promise<void> {
  await replaceWeightEntry(session, entry);
  await syncProfileWeight(session, today);
}

/** Throws for the only entry, because the profile's weight is always that of an entry. */
export async function deleteWeight(session: Session, id: string, today: DateKey): Promise<void> {
  await deleteWeightEntry(session, id);
  await syncProfileWeight(session, today);
}

async function syncProfileWeight(session: Session, today: DateKey): Promise<void> {
  const [latestEntry] = await listLatestWeightEntries(session, 1);
  if (!latestEntry) throw new Error('weight_entries must keep at least one row');
  const { weightKg } = await getProfile(session);
  if (latestEntry.kg !== weightKg) {
    await changeProfile(session, { weightKg: latestEntry.kg }, today);
  }
}
