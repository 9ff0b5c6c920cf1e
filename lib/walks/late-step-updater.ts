import { Mutex } from 'async-mutex';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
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
import { dailyActivity } from '../database/schema/activity';
import type { Unsubscribe } from '../emitter';
import type { LongLivedService, RuntimeCore } from '../runtime/core';
import { recalculateDays } from '../steps/recalculate-days';
import { saveWalkTotals } from './save-walk-totals';
import { refreshStepHistory } from './step-history';

type Core = Pick<RuntimeCore, 'database' | 'services' | 'failures'>;

/** A history read this long after a walk is taken as final. A paired watch can take hours. */
const MAX_HISTORY_LAG_MS = 24 * HOUR_MS;
/** Limits the reads that day updates cause, since Health Connect has a quota. */
const REFRESH_DELAY_MS = 2 * MINUTE_MS;

/**
 * Adds the steps that reach the history after Finish, and corrects the walks and their days. It
 * reads at launch, on return to the foreground, and shortly after Finish or a sync updates a day.
 */
export class LateStepUpdater implements LongLivedService {
  private readonly mutex = new Mutex();
  private subscriptions: Unsubscribe[] = [];
  private refreshTimer: ReturnType<typeof setTimeout> | null = null;
  private hasPendingWalks = false;

  constructor(private readonly core: Core) {}

  async start(): Promise<void> {
    const { database, services } = this.core;
    this.subscriptions = [
      services.lifecycle.watchForeground((isForeground) => {
        if (isForeground) this.refreshWalks();
      }),
      database.watchTables([dailyActivity], () => {
        if (this.hasPendingWalks) this.scheduleRefresh();
      }),
    ];
    this.refreshWalks();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.cancelTimer();
    await this.mutex.waitForUnlock();
  }

  scheduleRefresh(): void {
    this.refreshTimer ??= setTimeout(() => this.refreshWalks(), REFRESH_DELAY_MS);
  }

  private refreshWalks(): void {
    this.cancelTimer();
    void this.core.failures.attempt(() =>
      this.mutex.runExclusive(async () => {
        const pendingWalks = await this.core.database.read(listWalksWithPendingSteps);
        this.hasPendingWalks = pendingWalks.length > 0;
        for (const walk of pendingWalks) await refreshWalk(this.core, walk);
      }),
    );
  }

  private cancelTimer(): void {
    if (this.refreshTimer !== null) clearTimeout(this.refreshTimer);
    this.refreshTimer = null;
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
