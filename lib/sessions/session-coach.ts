import { createStore } from 'zustand/vanilla';

import { createFormatter, type Formatter } from '@/domain/format/formatter';
import { listSegmentNotifications } from '@/domain/sessions/segment-notifications';
import { findPosition, getEndSec, type Timeline } from '@/domain/sessions/timeline';

import { getProfile } from '../database/repositories/profile';
import { findSessionWalk, insertSegmentSkip } from '../database/repositories/sessions';
import { profiles } from '../database/schema/profile';
import { segmentSkips } from '../database/schema/sessions';
import type { Unsubscribe } from '../emitter';
import type { LongLivedService, RuntimeCore } from '../runtime/core';
import type { LiveWalk } from '../walks/recorder-state';
import type { WalkRecorder } from '../walks/walk-recorder';
import { isSuspendedWhenLocked, SegmentNotifier } from './segment-notifier';
import { VoiceCoach } from './voice-coach';

export const FINISH_FAILURE_MESSAGE = 'Couldn’t save your session. Your phone may be out of space.';
const LOAD_FAILURE_MESSAGE = 'Couldn’t start your coach.';

/** Replaced after each skip and each change of the profile. */
interface LoadedSession {
  timeline: Timeline;
  formatter: Formatter;
}

interface CoachState {
  /** A session that reached its end and was saved, until its summary has been opened. */
  completedWalkId: string | null;
}

/**
 * Coaches the recorder's walk when it is a plan session. It has no timer: it acts on each state
 * that the recorder publishes, which follows timer ticks, step events and location events.
 */
export class SessionCoach implements LongLivedService {
  readonly store = createStore<CoachState>(() => ({ completedWalkId: null }));
  private readonly voice: VoiceCoach;
  private readonly notifier: SegmentNotifier;
  private walkId: string | null = null;
  private session: LoadedSession | null = null;
  /** The session whose notifications are pending; null for none, undefined when unknown. */
  private notifiedSession: LoadedSession | null | undefined;
  private releaseScreen: Unsubscribe | null = null;
  private hasReachedEnd = false;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly core: RuntimeCore,
    private readonly walkRecorder: WalkRecorder,
  ) {
    this.voice = new VoiceCoach(core);
    this.notifier = new SegmentNotifier(core.services.reminders);
  }

  async start(): Promise<void> {
    const { database, preferences } = this.core;
    await this.voice.loadLastCue();
    this.notifiedSession = undefined;
    this.clearCompletedWalk();
    this.subscriptions = [
      this.walkRecorder.store.subscribe(() => this.update()),
      database.watchTables([segmentSkips, profiles], () => this.reloadSession()),
      preferences.store.subscribe(({ isVoiceEnabled }, previous) => {
        if (previous.isVoiceEnabled && !isVoiceEnabled) this.voice.stopSpeaking();
      }),
    ];
    this.update();
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.setCoaching(false);
    this.selectWalk(null);
    await this.notifier.waitUntilIdle();
  }

  /** Skips the segment if it is still the current one, so that a late tap cannot skip the next. */
  async skipSegment(segmentId: string): Promise<void> {
    const { walkId } = this;
    if (!walkId) return;
    const activeSec = Math.floor(this.walkRecorder.getActiveSec());
    await this.core.database.write(async (session) => {
      const sessionWalk = await findSessionWalk(session, walkId);
      if (!sessionWalk || sessionWalk.walk.status === 'finished') return;
      if (findPosition(sessionWalk.timeline, activeSec)?.segment.id !== segmentId) return;
      await insertSegmentSkip(session, walkId, { segmentId, activeSec });
    });
  }

  /** Saves the session without any time past its end. If that fails, it rejects and stays paused. */
  finishSession(): Promise<string | null> {
    const atActiveSec = this.session ? getEndSec(this.session.timeline) : Infinity;
    return this.walkRecorder.finishWalk({ atActiveSec });
  }

  clearCompletedWalk(): void {
    this.store.setState({ completedWalkId: null });
  }

  private update(): void {
    const { walk } = this.walkRecorder.store.getState();
    const walkId = walk?.type === 'session' ? walk.id : null;
    if (walkId !== this.walkId) this.selectWalk(walkId);
    this.syncNotifications(walk);
    const { session } = this;
    if (!walk || !session) {
      this.setCoaching(false);
      return;
    }

    const isOver = findPosition(session.timeline, walk.activeSec) === null;
    const isRecording = walk.status === 'recording';
    this.setCoaching(isRecording && !isOver);
    if (isRecording) this.voice.playDueCue(walk, session.timeline, session.formatter);
    if (isOver && !this.hasReachedEnd) this.completeSession(walk.id);
  }

  private selectWalk(walkId: string | null): void {
    this.walkId = walkId;
    this.session = null;
    this.hasReachedEnd = false;
    this.reloadSession();
  }

  private reloadSession(): void {
    const { walkId } = this;
    if (walkId) void this.core.failures.attempt(() => this.load(walkId), LOAD_FAILURE_MESSAGE);
  }

  private async load(walkId: string): Promise<void> {
    const { sessionWalk, profile } = await this.core.database.read(async (session) => ({
      sessionWalk: await findSessionWalk(session, walkId),
      profile: await getProfile(session),
    }));
    if (!sessionWalk || walkId !== this.walkId) return;
    const formatter = createFormatter(this.core.services.locale, profile.units);
    this.session = { timeline: sessionWalk.timeline, formatter };
    this.update();
  }

  /** While coaching, the screen stays on. When coaching stops, so does a cue in progress. */
  private setCoaching(isCoaching: boolean): void {
    if (isCoaching) {
      this.releaseScreen ??= this.core.services.keepAwake.activate();
    } else if (this.releaseScreen) {
      this.releaseScreen();
      this.releaseScreen = null;
      this.voice.stopSpeaking();
    }
  }

  private syncNotifications(walk: LiveWalk | null): void {
    const { lifecycle, clock } = this.core.services;
    // A background launch loads a killed session as paused, while the user may still be walking.
    if (walk?.status === 'paused' && !lifecycle.isForeground()) return;
    const isRequired = walk?.status === 'recording' && isSuspendedWhenLocked(walk);
    const session = isRequired ? this.session : null;
    if (session === this.notifiedSession) return;
    this.notifiedSession = session;
    const now = { activeSec: this.walkRecorder.getActiveSec(), nowMs: clock.now() };
    this.notifier.replaceNotifications(
      session ? listSegmentNotifications(session.timeline, now, session.formatter) : [],
    );
  }

  /** Runs once for each walk. After a failure, the user retries from the toast or the player. */
  private completeSession(walkId: string): void {
    this.hasReachedEnd = true;
    void this.core.failures.attempt(async () => {
      if (walkId !== this.walkId) return;
      this.store.setState({ completedWalkId: await this.finishSession() });
    }, FINISH_FAILURE_MESSAGE);
  }
}
