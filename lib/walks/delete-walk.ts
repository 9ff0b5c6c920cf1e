import type { Database } from '../database/database';
import { unlinkSessionWalk } from '../database/repositories/plan-progress';
import { deleteWalkRow, findWalk } from '../database/repositories/walks';
import { recalculateDays } from '../steps/recalculate-days';

/** Deletes a finished walk with its route, unlinks its plan day and corrects its days' totals. */
export function deleteWalk(database: Database, walkId: string): Promise<void> {
  return database.write(async (session) => {
    const walk = await findWalk(session, walkId);
    if (!walk) return;
    await unlinkSessionWalk(session, walkId);
    await deleteWalkRow(session, walkId);
    await recalculateDays(session, { startMs: walk.startedAtMs, endMs: walk.endedAtMs });
  });
}
