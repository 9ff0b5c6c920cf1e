import { createEmptyLog, type WalkLog } from '@/domain/walks/walk-log';

import type { Session } from '../database/database';
import { getLiveDistanceM, loadWalkLog } from '../database/repositories/walk-logs';
import {
  findUnfinishedWalk,
  insertWalk,
  type NewWalk,
  type Walk,
} from '../database/repositories/walks';

/** An unfinished walk as the database holds it. */
export interface StoredWalk {
  row: Walk;
  log: WalkLog;
  liveDistanceM: number;
}

export async function createStoredWalk(session: Session, newWalk: NewWalk): Promise<StoredWalk> {
  return { row: await insertWalk(session, newWalk), log: createEmptyLog(), liveDistanceM: 0 };
}

export async function findStoredWalk(session: Session): Promise<StoredWalk | null> {
  const row = await findUnfinishedWalk(session);
  if (!row) return null;
  const log = await loadWalkLog(session, row.id);
  return { row, log, liveDistanceM: await getLiveDistanceM(session, row.id) };
}
