import type { WalkRecord } from '@/domain/distance/types';
import type { TimeRange } from '@/domain/time';
import type { WalkLog } from '@/domain/walks/walk-log';
import type { WalkType } from '@/domain/walks/walk-types';
import type { Session } from '@/lib/database/database';
import { upsertWalkLog } from '@/lib/database/repositories/walk-logs';
import { insertWalk } from '@/lib/database/repositories/walks';
import { saveWalkTotals } from '@/lib/walks/save-walk-totals';

export interface FinishedWalk {
  id: string;
  type: WalkType;
  planDayId?: string | null;
  /** In time order, with at least one active interval. */
  record: WalkRecord;
}

/** Stores a walk and returns its time range. The caller settles its session and its days. */
export async function insertFinishedWalk(
  session: Session,
  { id, type, planDayId = null, record }: FinishedWalk,
): Promise<TimeRange> {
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
  return saveWalkTotals(session, walk, log);
}
