import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Day } from '@/domain/activity/day';
import type { Profile } from '@/domain/profile';

import { findProfile } from '../database/repositories/profile';
import { profiles } from '../database/schema/profile';
import type { Unsubscribe } from '../emitter';
import type { LongLivedService, RuntimeCore } from '../runtime/core';
import type { ImportMode } from './history-importer';
import { StepCounter } from './step-counter';
import { LOAD_FAILURE_MESSAGE } from './step-writer';

const TRACKING_KEYS = ['trackingPaused', 'motionPermission', 'healthPermission'] as const;

export interface StepTrackerState {
  /** The current day, including live steps that are not saved yet. Null without a profile. */
  today: Day | null;
}

/** Runs a `StepCounter` while a profile exists, and syncs it when a tracking setting changes. */
export class StepTracker implements LongLivedService {
  readonly store = createStore<StepTrackerState>(() => ({ today: null }));
  private readonly mutex = new Mutex();
  private profile: Profile | null = null;
  private counter: StepCounter | null = null;
  private unwatchProfile: Unsubscribe | undefined;

  constructor(private readonly core: RuntimeCore) {}

  async start(): Promise<void> {
    const { database, failures } = this.core;
    // Only onboarding creates a profile while the services run.
    const applyChange = (): Promise<void> =>
      this.loadProfile(this.profile ? 'sync' : 'first-import');
    this.unwatchProfile = database.watchTables(
      [profiles],
      () => void failures.attempt(applyChange, LOAD_FAILURE_MESSAGE),
    );
    await this.loadProfile('sync');
  }

  async stop(): Promise<void> {
    this.unwatchProfile?.();
    await this.mutex.runExclusive(() => this.closeCounter());
  }

  /** Re-reads the step history, and resolves when the days are saved. */
  async sync(): Promise<void> {
    await this.counter?.sync();
  }

  private loadProfile(mode: ImportMode): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const profile = await this.core.database.read(findProfile);
      if (!profile) {
        await this.closeCounter();
        this.store.setState({ today: null });
        return;
      }
      if (TRACKING_KEYS.every((key) => profile[key] === this.profile?.[key])) return;
      this.profile = profile;
      const counter = this.counter ?? (await this.openCounter());
      counter.setPaused(profile.trackingPaused);
      void counter.sync(mode);
    });
  }

  private async openCounter(): Promise<StepCounter> {
    this.counter = new StepCounter(this.core, (today) => this.store.setState({ today }));
    await this.counter.openDay();
    return this.counter;
  }

  private async closeCounter(): Promise<void> {
    await this.counter?.close();
    this.counter = null;
    this.profile = null;
  }
}
