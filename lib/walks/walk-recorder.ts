import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { GpsFix } from '@/domain/distance/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { ActiveWalk } from '@/domain/walks/active-walk';
import type { WalkType } from '@/domain/walks/walk-types';

import { deleteWalkRow } from '../database/repositories/walks';
import type { Unsubscribe } from '../emitter';
import type { LongLivedService, RuntimeCore } from '../runtime/core';
import type { StepTracker } from '../steps/step-tracker';
import { describeWalk } from './describe-walk';
import { LateStepUpdater } from './late-step-updater';
import { LocationController } from './location-controller';
import type { RecorderState } from './recorder-state';
import { readUnrecordedPeriod } from './step-history';
import { createStoredWalk, findStoredWalk, type StoredWalk } from './stored-walk';
import { WalkRecording } from './walk-recording';

/** A background relaunch within this time of the last save continues the walk by itself. */
const MAX_RELAUNCH_DELAY_MS = 5 * MINUTE_MS;
/** Location can be switched off from the quick settings, which sends the app no event. */
const ACCESS_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const INITIAL_STATE: RecorderState = {
  walk: null,
  recovery: null,
  locationAccess: 'unknown',
  finishedWalkId: null,
};

export interface WalkOptions {
  type: WalkType;
  planDayId?: string | null;
  /** Defaults to true. */
  isMapOn?: boolean;
}

/**
 * Records the one active walk, a free walk or a plan session. Commands run one at a time, and a
 * command that does not apply, such as the second of a double tap, does nothing.
 */
export class WalkRecorder implements LongLivedService {
  readonly store = createStore<RecorderState>(() => INITIAL_STATE);
  private readonly commands = new Mutex();
  private readonly catchUps = new Mutex();
  private readonly location: LocationController;
  private readonly lateSteps: LateStepUpdater;
  private recording: WalkRecording | null = null;
  /** True from loading an earlier process's walk until it is continued or the user decides. */
  private isInterrupted = false;
  private accessCheckedAtMs = 0;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly core: RuntimeCore,
    private readonly stepTracker: StepTracker,
  ) {
    this.location = new LocationController(core.services, () => this.isLocationRequired());
    this.lateSteps = new LateStepUpdater(core);
  }

  async start(): Promise<void> {
    const { lifecycle, locationTracker } = this.core.services;
    const storedWalk = await this.core.database.read(findStoredWalk);
    this.recording = storedWalk && this.createRecording(storedWalk);
    this.isInterrupted = storedWalk !== null;
    this.subscriptions = [
      locationTracker.watchFixes((fixes) => this.handleFixes(fixes)),
      lifecycle.watchForeground((isForeground) => this.handleLifecycle(isForeground)),
    ];
    await this.location.sync();
    this.publish({ recovery: null, finishedWalkId: null });
    if (lifecycle.isForeground()) this.handleLifecycle(true);
    await this.lateSteps.start();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.catchUps.waitForUnlock();
    await this.commands.runExclusive(async () => {
      if (this.recording?.walk.isRecording) await this.recording.enterBackground();
      this.recording?.close();
      this.recording = null;
    });
    await this.lateSteps.stop();
  }

  /**
   * Starts recording and returns the walk's id, or that of the walk that is already active. It
   * never shows the location prompt. Rejects, with no walk started, if the first save fails.
   */
  startWalk({ type, planDayId = null, isMapOn = true }: WalkOptions): Promise<string> {
    return this.commands.runExclusive(async () => {
      if (this.recording) return this.recording.row.id;
      const { database, services } = this.core;
      const startedAtMs = services.clock.now();
      const newWalk = { id: services.createId(), type, planDayId, isMapOn, startedAtMs };
      const storedWalk = await database.write((session) => createStoredWalk(session, newWalk));
      const recording = this.createRecording(storedWalk);
      await recording.connectSensor();
      this.recording = recording;
      this.store.setState({ finishedWalkId: null });
      await this.applyChange(recording, (walk) => walk.resume());
      return newWalk.id;
    });
  }

  /** Pauses the walk. For an interrupted walk, it postpones the choice to resume or finish. */
  pauseWalk(): Promise<void> {
    return this.changeWalk((walk) => walk.pause());
  }

  /** Resumes a paused or interrupted walk, in a new route section. */
  resumeWalk(): Promise<void> {
    return this.changeWalk((walk) => walk.resume());
  }

  /** With the map off, location updates stop and the distance is estimated from steps. */
  setMapOn(isMapOn: boolean): Promise<void> {
    return this.changeWalk((walk) => walk.setMapOn(isMapOn));
  }

  /** Shows the system's location prompt if it can still appear. Explain it to the user first. */
  async requestLocationAccess(): Promise<void> {
    await this.core.services.locationTracker.requestAccess();
    await this.syncLocation();
  }

  /** Returns the active time at this instant; the store's can be a second old. */
  getActiveSec(): number {
    return this.recording?.takeReading().activeSec ?? 0;
  }

  /** Answers whether the user walked during `recovery.unrecordedPeriod`. The walk stays paused. */
  resolveUnrecordedPeriod(isConfirmed: boolean): Promise<void> {
    return this.commands.runExclusive(async () => {
      const period = this.store.getState().recovery?.unrecordedPeriod;
      if (!period) return;
      this.store.setState({ recovery: { unrecordedPeriod: null } });
      await this.recording?.changeWalk((walk) => {
        if (isConfirmed) walk.addUnrecordedPeriod(period);
      });
    });
  }

  /**
   * Saves the walk, settles its session, corrects its days and returns its id, or null if no walk
   * is active. Whatever was recorded after `atActiveSec` is dropped, as for a session that ran out
   * while the app was suspended. If the save fails, it rejects and the walk stays paused.
   */
  finishWalk({ atActiveSec = Infinity }: { atActiveSec?: number } = {}): Promise<string | null> {
    return this.commands.runExclusive(async () => {
      const { recording } = this;
      if (!recording) return null;
      try {
        await recording.finish(atActiveSec);
        this.endRecording(recording.row.id);
      } finally {
        // Updates stop last, because they keep a locked phone's process running until the commit.
        await this.syncLocation();
      }
      this.lateSteps.scheduleRefresh();
      void this.core.failures.attempt(() => this.stepTracker.sync());
      return recording.row.id;
    });
  }

  /** Deletes the active walk. Its plan day, if any, is unchanged. Rejects if the deletion fails. */
  discardWalk(): Promise<void> {
    return this.commands.runExclusive(async () => {
      const walkId = this.recording?.row.id;
      if (!walkId) return;
      await this.core.database.write((session) => deleteWalkRow(session, walkId));
      this.endRecording(null);
      await this.syncLocation();
    });
  }

  private changeWalk(change: (walk: ActiveWalk) => void): Promise<void> {
    return this.commands.runExclusive(async () => {
      const { recording } = this;
      if (!recording) return;
      await recording.connectSensor();
      await this.applyChange(recording, change);
    });
  }

  private async applyChange(
    recording: WalkRecording,
    change: (walk: ActiveWalk) => void,
  ): Promise<void> {
    this.isInterrupted = false;
    this.store.setState({ recovery: null });
    await recording.changeWalk(change);
    await this.syncLocation();
  }

  private endRecording(finishedWalkId: string | null): void {
    this.recording?.close();
    this.recording = null;
    this.isInterrupted = false;
    this.publish({ recovery: null, finishedWalkId });
  }

  private async handleFixes(fixes: GpsFix[]): Promise<void> {
    const { recording } = this;
    if (recording && this.canContinueWalk(recording)) {
      this.isInterrupted = false;
      this.location.updateState = 'running';
      void recording.changeWalk((walk) => walk.continueLastInterval());
    }
    if (recording?.walk.isRecording) await recording.addFixes(fixes);
    // A subscriber may have begun to finish the walk; the task stays alive until that is done.
    await this.commands.waitForUnlock();
    if (!this.isLocationRequired()) await this.syncLocation();
  }

  private handleLifecycle(isForeground: boolean): void {
    const catchUp = (): Promise<void> => this.catchUps.runExclusive(() => this.catchUpWalk());
    if (isForeground) void this.core.failures.attempt(catchUp, 'Couldn’t update your walk.');
    else void this.recording?.enterBackground();
  }

  /** Applies what changed outside the foreground: permissions, steps and a process kill. */
  private async catchUpWalk(): Promise<void> {
    const { recording } = this;
    await this.syncLocation();
    if (!recording) return;
    await recording.connectSensor();
    await recording.fillRecentSteps();
    if (this.isInterrupted && !this.store.getState().recovery) await this.offerRecovery(recording);
  }

  private async offerRecovery({ row, endMs }: WalkRecording): Promise<void> {
    const unrecordedPeriod =
      row.status === 'recording' ? await readUnrecordedPeriod(this.core.services, endMs) : null;
    if (this.isInterrupted) this.store.setState({ recovery: { unrecordedPeriod } });
  }

  /** Returns whether the system relaunched the app in the background, soon after killing it. */
  private canContinueWalk({ row, endMs }: WalkRecording): boolean {
    const { lifecycle, clock } = this.core.services;
    const wasTracking = this.isInterrupted && row.status === 'recording' && row.isMapOn;
    const isOffered = lifecycle.isForeground() || this.store.getState().recovery !== null;
    return wasTracking && !isOffered && clock.now() - endMs <= MAX_RELAUNCH_DELAY_MS;
  }

  private isLocationRequired(): boolean {
    const { recording } = this;
    if (!recording) return false;
    return (
      this.canContinueWalk(recording) || (recording.walk.isRecording && recording.walk.isMapOn)
    );
  }

  private async syncLocation(): Promise<void> {
    this.accessCheckedAtMs = this.core.services.clock.now();
    await this.location.sync();
    this.publish();
  }

  private handleWalkChange(): void {
    this.publish();
    const gpsStatus = this.store.getState().walk?.gpsStatus;
    const isDue =
      this.core.services.clock.now() - this.accessCheckedAtMs >= ACCESS_CHECK_INTERVAL_MS;
    if (isDue && gpsStatus !== 'good' && this.isLocationRequired()) void this.syncLocation();
  }

  private publish(changes: Partial<RecorderState> = {}): void {
    const walk = this.recording && describeWalk(this.recording, this.location);
    this.store.setState({ ...changes, walk, locationAccess: this.location.access });
  }

  private createRecording(storedWalk: StoredWalk): WalkRecording {
    return new WalkRecording(this.core, storedWalk, () => this.handleWalkChange());
  }
}
