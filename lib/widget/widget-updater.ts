import { Mutex } from 'async-mutex';

import { SECOND_MS } from '@/domain/time';
import {
  getNextUpdateTimeMs,
  hasChangedFigures,
  hasChangedSettings,
  type WidgetSnapshot,
} from '@/domain/widget/snapshot';

import { dailyActivity } from '../database/schema/activity';
import { profiles } from '../database/schema/profile';
import type { Unsubscribe } from '../emitter';
import type { LongLivedService, RuntimeCore } from '../runtime/core';
import { loadSnapshot, saveSnapshot } from './snapshot-storage';
import { takeSnapshot } from './take-snapshot';

/** Time for a step sync to finish, so that the count from before it does not use up the limit. */
const SYNC_DELAY_MS = 5 * SECOND_MS;

/** Publishes a changed setting at once, and changed figures at most every 15 minutes. */
export class WidgetUpdater implements LongLivedService {
  private readonly mutex = new Mutex();
  private subscriptions: Unsubscribe[] = [];
  private published: WidgetSnapshot | null = null;
  private trailingTimer: ReturnType<typeof setTimeout> | undefined;
  private syncEndMs = 0;
  private hasStarted = false;

  constructor(private readonly core: RuntimeCore) {}

  async start(): Promise<void> {
    const { database, services, today } = this.core;
    const snapshot = await this.takeSnapshot();
    this.published = await loadSnapshot(services.storage);
    // A second start follows a restore or an erase.
    if (this.hasStarted || !snapshot) await this.publish(snapshot).catch(logFailure);
    this.hasStarted = true;

    this.subscriptions = [
      database.watchTables([profiles], () => this.requestUpdateAfterSync()),
      database.watchTables([dailyActivity], () => this.requestUpdate()),
      today.store.subscribe(() => this.requestUpdateAfterSync()),
      services.lifecycle.watchForeground((isForeground) => {
        if (isForeground) this.requestUpdateAfterSync();
        else void this.refresh().catch(logFailure);
      }),
    ];
    this.requestUpdateAfterSync();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    await this.mutex.waitForUnlock();
    clearTimeout(this.trailingTimer);
  }

  /** Publishes the stored figures if the limit allows it, without waiting for a step sync. */
  refresh(): Promise<void> {
    this.syncEndMs = 0;
    return this.mutex.runExclusive(() => this.update());
  }

  private requestUpdateAfterSync(): void {
    this.syncEndMs = this.core.services.clock.now() + SYNC_DELAY_MS;
    this.requestUpdate();
  }

  private requestUpdate(): void {
    this.mutex.runExclusive(() => this.update()).catch(logFailure);
  }

  private async update(): Promise<void> {
    clearTimeout(this.trailingTimer);
    if (this.subscriptions.length === 0) return;
    const snapshot = await this.takeSnapshot();
    const delayMs = snapshot && this.getPublishDelayMs(snapshot);
    if (delayMs === null) return;
    if (delayMs > 0) this.trailingTimer = setTimeout(() => this.requestUpdate(), delayMs);
    else await this.publish(snapshot);
  }

  /** Returns null when the widget already shows `snapshot`. */
  private getPublishDelayMs(snapshot: WidgetSnapshot): number | null {
    const { published } = this;

    const syncDelayMs = this.syncEndMs - snapshot.takenAtMs;
    if (!published) return syncDelayMs;
    if (hasChangedSettings(published, snapshot)) return 0;
    if (!hasChangedFigures(published, snapshot)) return null;
    return Math.max(syncDelayMs, getNextUpdateTimeMs(published, snapshot) - snapshot.takenAtMs);
  }

  private takeSnapshot(): Promise<WidgetSnapshot | null> {
    const { database, services } = this.core;
    return database.read((session) => takeSnapshot(session, services.clock.now()));
  }

  private async publish(snapshot: WidgetSnapshot | null): Promise<void> {
    const { storage, widgetPublisher } = this.core.services;
    await widgetPublisher.publish(snapshot);
    this.published = snapshot;
    await saveSnapshot(storage, snapshot);
  }
}

/** The next update repeats a failed one, so the user has nothing to act on. */
function logFailure(error: unknown): void {
  console.warn('Updating the widget failed', error);
}
