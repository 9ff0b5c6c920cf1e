import { deriveOutcome } from '@/domain/sessions/outcome';

import type { Session } from '../database/database';
import { recordSessionResult } from '../database/repositories/plan-progress';
import { findSessionWalk } from '../database/repositories/sessions';
import { updateWalk } from '../database/repositories/walks';

/**
 * Writes a session's skipped segments and the status of its day and plan. Call it in the
 * transaction that finishes the walk, after the walk's duration is saved.
 */
export async function settleSession(session: Session, walkId: string): Promise<void> {
  const sessionWalk = await findSessionWalk(session, walkId);
  if (!sessionWalk) return;
  const { walk, day, timeline } = sessionWalk;
  const { skippedSegmentIds, dayStatus } = deriveOutcome(timeline, walk.durationSec);
  await updateWalk(session, walkId, { skippedSegmentIds });
  await recordSessionResult(session, { planDayId: day.id, walkId, status: dayStatus });
}
