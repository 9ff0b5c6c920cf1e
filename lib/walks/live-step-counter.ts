import { SECOND_MS } from '@/domain/time';
import type { ActiveWalk } from '@/domain/walks/active-walk';

import type { Unsubscribe } from '../emitter';
import type { Services } from '../services';

/** A new subscription can report its first steps this late, so until then they are unknown. */
const MAX_SENSOR_LATENCY_MS = 10 * SECOND_MS;

/**
 * Turns sensor events into the walk's live counts, zeros included. While it is disconnected, the
 * steps are unknown until the step history supplies them.
 */
export class LiveStepCounter {
  private unwatchSteps: Unsubscribe | null = null;
  private connectedAtMs = 0;
  private pendingSinceMs = 0;
  private pendingSteps = 0;

  constructor(
    private readonly services: Pick<Services, 'stepSensor' | 'clock'>,
    private readonly walk: ActiveWalk,
    private readonly onSteps: () => void,
  ) {}

  get isConnected(): boolean {
    return this.unwatchSteps !== null;
  }

  /** The steps of the current millisecond, which are not in the walk yet. */
  get uncollectedSteps(): number {
    return this.walk.isRecording ? this.pendingSteps : 0;
  }

  /** Subscribes to the sensor, once. Call it in the foreground, with motion access granted. */
  connect(): void {
    if (this.isConnected) return;
    this.connectedAtMs = this.walk.advanceTo(this.services.clock.now());
    this.pendingSinceMs = this.connectedAtMs;
    this.unwatchSteps = this.services.stepSensor.watchSteps((stepCount) => {
      this.pendingSteps += stepCount;
      this.onSteps();
    });
  }

  /** Call it on leaving the foreground, where the absence of events does not mean zero steps. */
  disconnect(nowMs: number): void {
    if (this.pendingSteps > 0) this.flush(nowMs);
    this.unwatchSteps?.();
    this.unwatchSteps = null;
  }

  /** Adds the count up to `nowMs` to the walk. Steps during a pause are dropped. */
  collect(nowMs: number): void {
    const isAwaitingFirstEvent =
      this.pendingSinceMs === this.connectedAtMs &&
      this.pendingSteps === 0 &&
      nowMs - this.connectedAtMs < MAX_SENSOR_LATENCY_MS;
    if (nowMs > this.pendingSinceMs && !isAwaitingFirstEvent) this.flush(nowMs);
  }

  /** Like `collect`, also when no time has passed. Call it before a pause or resume. */
  flush(nowMs: number): void {
    if (!this.isConnected) return;
    const interval = { startMs: this.pendingSinceMs, endMs: nowMs, steps: this.pendingSteps };
    if (this.walk.isRecording) this.walk.addLiveSteps(interval);
    this.pendingSinceMs = nowMs;
    this.pendingSteps = 0;
  }
}
