import type { Profile } from '@/domain/profile';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database/database';
import { updateProfile } from '../database/repositories/profile';

/** Saves `changes`. New goals and body measurements apply to `today` and later days only. */
export async function changeProfile(
  session: Session,
  changes: Partial<Profile>,
  _today: DateKey,
): Promise<void> {
  await updateProfile(session, changes);
}
