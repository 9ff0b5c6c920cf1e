import type { WalkRecord } from '@/domain/distance/types';
import type { WalkLog } from '@/domain/walks/walk-log';
import type { WalkType } from '@/domain/walks/walk-types';
import type { Session } from '@/lib/database/database';
import { upsertWalkLog } from '@/lib/database/repositories/walk-logs';
import { insertWalk } from '@/lib/database/repositories/walks';
import { saveWalkTotals } from '@/lib/walks/save-walk-totals';

interface FinishedWalk {
  id: string;
  type: WalkType;
  planDayId?: string | null;
  /** In time order, with at least one active interval. */
  record: WalkRecord;
}

/** Stores a walk as the recorder does. The caller settles its session and recalculates its days. */
export async function insertFinishedWalk(
  session: Session,
  { id, type, planDayId = null, record }: FinishedWalk,
): Promise<void> {
  const [firstInterval] = record.activeIntervals;
  if (!firstInterval) throw new Error('record.activeIntervals is empty');
  const log: WalkLog = {
    fixes: [...record.fixes],
    activeIntervals: [...record.activeIntervals],
    steps: { live: [...record.stepIntervals], history: [] },
  };
  const { startMs: startedAtMs, isMapOn } = firstInterval;
  const walk = await insertWalk(session, { id, type, planDayId, startedAtMs, isMapOn });
  await upsertWalkLog(session, id, log);
  await saveWalkTotals(session, walk, log);
}
