import type { DateKey } from '@/domain/time';

import type { Session } from '../database/database';

/** Saves the one weight of `entry.date`, and keeps the profile at the latest weight. */
export async function saveWeight(
  _session: Session,
  _entry: { id: string; date: DateKey; kg: number },
  _today: DateKey,
): Promise<void> {}
