import type { Session } from '../database';

export async function recordSessionResult(
  _session: Session,
  _result: { planDayId: string; walkId: string; status: 'done' | 'skipped' },
): Promise<void> {}

/** Call it in the transaction that deletes the walk, before the walk row is deleted. */
export async function unlinkSessionWalk(_session: Session, _walkId: string): Promise<void> {}
