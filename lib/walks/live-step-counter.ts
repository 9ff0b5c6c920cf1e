import type { ActiveWalk } from '@/domain/walks/active-walk';

import type { Unsubscribe } from '../emitter';
import type { Services } from '../services';

/**
 * Turns sensor events into the walk's live counts. The sensor is silent in the background, so the
 * time from leaving the foreground to the first event after returning has no live count. That
 * event is a catch-up total, which is used only where the step history has nothing.
 */
export class LiveStepCounter {
  private unwatchSteps: Unsubscribe | null = null;
  private isAwaitingCatchUp = false;
  private pendingSinceMs = 0;
  private pendingSteps = 0;

  constructor(
    private readonly services: Pick<Services, 'stepSensor' | 'lifecycle' | 'clock'>,
    private readonly walk: ActiveWalk,
    private readonly onSteps: () => void,
  ) {}

  /** The steps of the current millisecond, which are not in the walk yet. */
  get uncollectedSteps(): number {
    return this.walk.isRecording && !this.isAwaitingCatchUp ? this.pendingSteps : 0;
  }

  /** Subscribes to the sensor, once. Call it in the foreground, with motion access granted. */
  connect(): void {
    if (this.unwatchSteps) return;
    this.pendingSinceMs = this.walk.advanceTo(this.services.clock.now());
    this.unwatchSteps = this.services.stepSensor.watchSteps((count) => this.handleEvent(count));
  }

  disconnect(): void {
    this.unwatchSteps?.();
    this.unwatchSteps = null;
  }

  /** Adds the count up to `nowMs` to the walk, zero included. Steps during a pause are dropped. */
  collect(nowMs: number): void {
    if (nowMs > this.pendingSinceMs) this.flush(nowMs);
  }

  /** Like `collect`, also when no time has passed. Call it before the walk pauses or resumes. */
  flush(nowMs: number): void {
    if (!this.unwatchSteps || this.isAwaitingCatchUp) return;
    if (this.walk.isRecording) {
      this.walk.addLiveSteps({
        startMs: this.pendingSinceMs,
        endMs: nowMs,
        steps: this.pendingSteps,
      });
    }
    this.resetPending(nowMs);
  }

  /** Call it when the app leaves the foreground. */
  suspend(nowMs: number): void {
    this.flush(nowMs);
    this.isAwaitingCatchUp = this.unwatchSteps !== null;
  }

  private handleEvent(stepCount: number): void {
    const nowMs = this.walk.advanceTo(this.services.clock.now());
    this.pendingSteps += stepCount;
    if (this.isAwaitingCatchUp && this.services.lifecycle.isForeground()) {
      this.walk.addCatchUpSteps({
        startMs: this.pendingSinceMs,
        endMs: nowMs,
        steps: this.pendingSteps,
      });
      this.isAwaitingCatchUp = false;
      this.resetPending(nowMs);
    }
    this.onSteps();
  }

  private resetPending(nowMs: number): void {
    this.pendingSinceMs = nowMs;
    this.pendingSteps = 0;
  }
}
