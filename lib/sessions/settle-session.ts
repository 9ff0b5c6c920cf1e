import type { Session } from '../database/database';

/** Runs inside the transaction that finishes a session's walk, after the walk row is saved. */
export async function settleSession(_session: Session, _walkId: string): Promise<void> {}
