import type { Day } from '@/domain/activity/day';
import { getLatestDayEndMs } from '@/domain/activity/day-ranges';
import { isAccessAllowed } from '@/domain/activity/permissions';
import { MINUTE_MS } from '@/domain/time';

import { dailyActivity } from '../database/schema/activity';
import type { Unsubscribe } from '../emitter';
import type { RuntimeCore } from '../runtime/core';
import { HistoryImporter, type ImportMode } from './history-importer';
import { listHistorySources } from './history-sources';
import { LiveSteps } from './live-steps';
import { StepWriter } from './step-writer';

/** Picks up watch steps and late history, well within Health Connect's read quota. */
const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Counts the steps of one profile, from construction until `close`. */
export class StepCounter {
  private readonly writer: StepWriter;
  private readonly importers: HistoryImporter[];
  private readonly subscriptions: Unsubscribe[];
  private liveSteps: LiveSteps | null = null;
  private refreshTimer: ReturnType<typeof setInterval> | undefined;
  private isPaused = true;
  private isClosed = false;

  constructor(
    private readonly core: RuntimeCore,
    onChange: (today: Day) => void,
  ) {
    this.writer = new StepWriter(core, onChange);
    this.importers = listHistorySources(core.services, () => this.liveSteps).map(
      (source) => new HistoryImporter(core, this.writer, source),
    );
    this.subscriptions = [
      core.database.watchTables([dailyActivity], () => void this.writer.reload()),
      core.today.store.subscribe(() => void this.sync()),
      core.services.lifecycle.watchForeground((isForeground) => {
        if (isForeground) void this.sync();
        else void this.suspend();
      }),
    ];
  }

  /** Publishes the current day from the database, without reading any source. */
  async openDay(): Promise<void> {
    await this.writer.save();
    // With a full disk the day cannot be stored, but it can still be shown and counted.
    if (!this.writer.today) await this.writer.reload();
  }

  /** Pausing takes effect at once, and resuming at the next `sync`. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (isPaused) this.stopListening();
  }

  async sync(mode: ImportMode = 'sync'): Promise<void> {
    await Promise.all([this.writer.save(), this.restartListening()]);
    await this.importHistories(mode);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.stopListening();
    await this.writer.close();
  }

  private async importHistories(mode: ImportMode): Promise<void> {
    if (this.isClosed) return;
    await Promise.all(this.importers.map((importer) => importer.importHistory(mode)));
  }

  /** The sensor reports nothing in the background, so those steps must come from the history. */
  private async suspend(): Promise<void> {
    this.stopListening();
    await this.writer.flush();
  }

  private async restartListening(): Promise<void> {
    const { services } = this.core;
    const hasMotionAccess = await this.readMotionAccess();
    if (this.isClosed || this.isPaused || !services.lifecycle.isForeground()) return;
    this.stopListening();
    if (hasMotionAccess) {
      this.liveSteps = new LiveSteps(services, (sample) => this.writer.addLiveSample(sample));
    }
    this.refreshTimer = setInterval(() => void this.refresh(), REFRESH_INTERVAL_MS);
  }

  private stopListening(): void {
    this.liveSteps?.unsubscribe();
    this.liveSteps = null;
    clearInterval(this.refreshTimer);
  }

  private async readMotionAccess(): Promise<boolean> {
    try {
      return isAccessAllowed(await this.core.services.stepSensor.getPermission());
    } catch (error) {
      console.warn('Reading the motion permission failed', error);
      return false;
    }
  }

  /** Syncs in full when the day ended or the time zone changed while the app stayed open. */
  private refresh(): Promise<void> {
    const { today } = this.writer;
    const nowMs = this.core.services.clock.now();
    const isCurrent =
      today && nowMs < today.endMs && getLatestDayEndMs(today, nowMs) === today.endMs;
    return isCurrent ? this.importHistories('refresh') : this.sync();
  }
}
