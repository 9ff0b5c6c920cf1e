import { HOUR_MS } from '@/domain/time';
import { findUncountedRanges } from '@/domain/walks/step-log';

import {
  listActiveIntervals,
  loadStepLog,
  loadWalkLog,
  replaceStepHistory,
} from '../database/repositories/walk-logs';
import {
  findWalk,
  listWalksWithPendingSteps,
  updateWalk,
  type Walk,
} from '../database/repositories/walks';
import type { RuntimeCore } from '../runtime/core';
import { recalculateDays } from '../steps/recalculate-days';
import { saveWalkTotals } from './save-walk-totals';
import { refreshStepHistory } from './step-history';

type Core = Pick<RuntimeCore, 'database' | 'services'>;

/** A history read this long after a walk is taken as final. A paired watch can take hours. */
const MAX_HISTORY_LAG_MS = 24 * HOUR_MS;

/** Adds the steps that reached the history after Finish, and corrects the walks and their days. */
export async function addLateSteps(core: Core): Promise<void> {
  for (const walk of await core.database.read(listWalksWithPendingSteps)) {
    await refreshWalk(core, walk);
  }
}

async function refreshWalk({ database, services }: Core, walk: Walk): Promise<void> {
  const steps = await database.read((session) => loadStepLog(session, walk.id));
  const intervals = await database.read((session) => listActiveIntervals(session, walk.id));
  const ranges = findUncountedRanges(intervals, steps);
  const history = await refreshStepHistory(services, steps.history, ranges);
  const hasChanged = history !== steps.history;
  // HealthKit is unreadable while the phone is locked, so a background read is never final.
  const isFinal =
    services.lifecycle.isForeground() && services.clock.now() - walk.endedAtMs > MAX_HISTORY_LAG_MS;
  if (!hasChanged && !isFinal) return;

  await database.write(async (session) => {
    if (!(await findWalk(session, walk.id))) return;
    if (isFinal) await updateWalk(session, walk.id, { hasPendingSteps: false });
    if (!hasChanged) return;
    await replaceStepHistory(session, walk.id, history);
    const range = await saveWalkTotals(session, walk, await loadWalkLog(session, walk.id));
    await recalculateDays(session, range);
  });
}
