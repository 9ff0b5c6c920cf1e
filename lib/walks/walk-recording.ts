import { Mutex } from 'async-mutex';

import type { GpsFix } from '@/domain/distance/types';
import { MINUTE_MS, SECOND_MS, type TimeRange } from '@/domain/time';
import { ActiveWalk, type WalkReading } from '@/domain/walks/active-walk';
import { findUncountedRanges } from '@/domain/walks/step-log';
import { sumDurationsMs, truncateRanges } from '@/domain/walks/time-ranges';
import { toWalkerProfile } from '@/domain/walks/walk-log';

import { deleteSamplesAfter } from '../database/repositories/walk-logs';
import { updateWalk, type Walk } from '../database/repositories/walks';
import type { RuntimeCore } from '../runtime/core';
import { settleSession } from '../sessions/settle-session';
import { recalculateDays } from '../steps/recalculate-days';
import { LiveStepCounter } from './live-step-counter';
import { saveWalkTotals } from './save-walk-totals';
import { refreshStepHistory } from './step-history';
import type { StoredWalk } from './stored-walk';
import { WalkSaver } from './walk-saver';

/** With a tick every second and the time of a commit, a process kill loses under 5 s. */
const SAVE_INTERVAL_MS = 3 * SECOND_MS;
/** Without the live sensor, the open app reads the history this often, within its quota. */
const HISTORY_POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Connects one active walk to the clock, the step sources and the database. It starts paused. */
export class WalkRecording {
  readonly row: Walk;
  readonly walk: ActiveWalk;
  private readonly saver: WalkSaver;
  private readonly liveSteps: LiveStepCounter;
  private readonly historyMutex = new Mutex();
  private tickTimer: ReturnType<typeof setTimeout> | undefined;
  private savedAtMs = 0;
  private filledAtMs: number;
  private isClosed = false;

  constructor(
    private readonly core: RuntimeCore,
    { row, log, liveDistanceM }: StoredWalk,
    private readonly onChange: () => void,
  ) {
    this.row = row;
    this.walk = new ActiveWalk(log, toWalkerProfile(row), { isMapOn: row.isMapOn, liveDistanceM });
    this.saver = new WalkSaver(core, row.id, this.walk);
    this.liveSteps = new LiveStepCounter(core.services, this.walk, () => void this.update());
    this.filledAtMs = core.services.clock.now();
  }

  /** The end of the recorded time. */
  get endMs(): number {
    return this.walk.log.activeIntervals.at(-1)?.endMs ?? this.row.startedAtMs;
  }

  takeReading(): WalkReading {
    this.advance();
    const reading = this.walk.takeReading();
    return { ...reading, steps: reading.steps + this.liveSteps.uncollectedSteps };
  }

  /** Applies `change` to the walk at the current time, then publishes and saves the result. */
  changeWalk(change: (walk: ActiveWalk) => void): Promise<void> {
    this.liveSteps.flush(this.advance());
    change(this.walk);
    this.scheduleTick();
    return this.update({ mustSave: true });
  }

  /** In the background no timer may follow, so the fixes are committed before this resolves. */
  addFixes(fixes: readonly GpsFix[]): Promise<void> {
    this.advance();
    this.walk.addFixes(fixes);
    return this.update({ mustSave: !this.core.services.lifecycle.isForeground() });
  }

  async connectSensor(): Promise<void> {
    const { stepSensor, lifecycle } = this.core.services;
    const isGranted = (await stepSensor.getPermission()) === 'granted';
    if (isGranted && lifecycle.isForeground() && !this.isClosed) this.liveSteps.connect();
  }

  enterBackground(): Promise<void> {
    this.liveSteps.disconnect(this.advance());
    return this.update({ mustSave: this.walk.isRecording });
  }

  /** Reads the steps that the live sensor missed since the last read of the history. */
  async fillRecentSteps(): Promise<void> {
    this.filledAtMs = this.advance();
    const { activeIntervals, steps } = this.walk.log;
    // The last stored bucket is read again, since it may have been incomplete.
    const sinceMs = steps.history.at(-1)?.startMs ?? 0;
    await this.fillSteps(
      activeIntervals.map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, sinceMs), endMs })),
    );
    await this.update();
  }

  /** Saves the walk as finished, after at most `maxActiveSec`. On failure it stays paused. */
  async finish(maxActiveSec: number): Promise<void> {
    await this.changeWalk((walk) => walk.pause());
    const { row, walk } = this;
    const maxActiveMs = Math.round(maxActiveSec * SECOND_MS);
    const activeIntervals = truncateRanges(walk.log.activeIntervals, maxActiveMs);
    const endMs = activeIntervals.at(-1)?.endMs ?? row.startedAtMs;
    await this.fillSteps(activeIntervals);

    const fixes = walk.log.fixes.filter((fix) => fix.timestampMs <= endMs);
    const log = { ...walk.log, fixes, activeIntervals };
    const hasPendingSteps = findUncountedRanges(activeIntervals, log.steps).length > 0;
    await this.core.database.write(async (session) => {
      await this.saver.writeChanges(session);
      await deleteSamplesAfter(session, row.id, endMs);
      const range = await saveWalkTotals(session, row, log);
      await updateWalk(session, row.id, { hasPendingSteps });
      if (row.type === 'session') await settleSession(session, row.id);
      await recalculateDays(session, range);
    });
  }

  /** Stops the timer and the sensor. Nothing is published or saved afterwards. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.tickTimer);
    this.liveSteps.disconnect(this.advance());
  }

  private fillSteps(intervals: readonly TimeRange[]): Promise<void> {
    const ranges = findUncountedRanges(intervals, this.walk.log.steps);
    return this.historyMutex.runExclusive(async () => {
      const { history } = this.walk.log.steps;
      this.walk.setStepHistory(await refreshStepHistory(this.core.services, history, ranges));
    });
  }

  private advance(): number {
    const nowMs = this.walk.advanceTo(this.core.services.clock.now());
    this.liveSteps.collect(nowMs);
    return nowMs;
  }

  private async update({ mustSave = false } = {}): Promise<void> {
    if (this.isClosed) return;
    const nowMs = this.advance();
    this.onChange();
    const isSaveDue = this.walk.isRecording && nowMs - this.savedAtMs >= SAVE_INTERVAL_MS;
    if (!mustSave && !isSaveDue) return;
    this.savedAtMs = nowMs;
    await this.saver.save();
  }

  private isHistoryPollDue(): boolean {
    if (this.liveSteps.isConnected || !this.core.services.lifecycle.isForeground()) return false;
    return this.advance() - this.filledAtMs >= HISTORY_POLL_INTERVAL_MS;
  }

  /** Ticks fall on whole seconds of active time, so that the timer on screen skips none. */
  private scheduleTick(): void {
    clearTimeout(this.tickTimer);
    if (!this.walk.isRecording || this.isClosed) return;
    const activeMs = sumDurationsMs(this.walk.log.activeIntervals);
    this.tickTimer = setTimeout(
      () => {
        void (this.isHistoryPollDue() ? this.fillRecentSteps() : this.update());
        this.scheduleTick();
      },
      SECOND_MS - (activeMs % SECOND_MS),
    );
  }
}
