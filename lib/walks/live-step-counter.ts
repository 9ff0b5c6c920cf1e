import type { ActiveWalk } from '@/domain/walks/active-walk';

import type { Unsubscribe } from '../emitter';
import type { Services } from '../services';

/**
 * Turns sensor events into the walk's live counts, zeros included. While it is disconnected, the
 * steps are unknown until the step history supplies them.
 */
export class LiveStepCounter {
  private unwatchSteps: Unsubscribe | null = null;
  private pendingSinceMs = 0;
  private pendingSteps = 0;

  constructor(
    private readonly services: Pick<Services, 'stepSensor' | 'clock'>,
    private readonly walk: ActiveWalk,
    private readonly onSteps: () => void,
  ) {}

  /** The steps of the current millisecond, which are not in the walk yet. */
  get uncollectedSteps(): number {
    return this.walk.isRecording ? this.pendingSteps : 0;
  }

  /** Subscribes to the sensor, once. Call it in the foreground, with motion access granted. */
  connect(): void {
    if (this.unwatchSteps) return;
    this.pendingSinceMs = this.walk.advanceTo(this.services.clock.now());
    this.unwatchSteps = this.services.stepSensor.watchSteps((stepCount) => {
      this.pendingSteps += stepCount;
      this.onSteps();
    });
  }

  /** Call it on leaving the foreground, so that no catch-up event repeats the history's steps. */
  disconnect(): void {
    this.unwatchSteps?.();
    this.unwatchSteps = null;
  }

  /** Adds the count up to `nowMs` to the walk. Steps during a pause are dropped. */
  collect(nowMs: number): void {
    if (nowMs > this.pendingSinceMs) this.flush(nowMs);
  }

  /** Like `collect`, also when no time has passed. Call it before a pause, resume or disconnect. */
  flush(nowMs: number): void {
    if (!this.unwatchSteps) return;
    const interval = { startMs: this.pendingSinceMs, endMs: nowMs, steps: this.pendingSteps };
    if (this.walk.isRecording) this.walk.addLiveSteps(interval);
    this.pendingSinceMs = nowMs;
    this.pendingSteps = 0;
  }
}
