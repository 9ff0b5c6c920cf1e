import type { TimeRange } from '@/domain/time';
import type { HealthStore, StepBucket, StepSensor } from '@/lib/device/steps/step-sources';
import type { AppLifecycle, Clock } from '@/lib/device/system';
import { Emitter, type Unsubscribe } from '@/lib/emitter';

import { SimulatedPermission } from './permission';

class SimulatedStepSource extends SimulatedPermission {
  readonly history: { samples: { timestampMs: number; steps: number }[] } = { samples: [] };

  /** Adds steps to the history without a live event. */
  recordSteps(steps: number, timestampMs: number): void {
    this.history.samples.push({ timestampMs, steps });
  }

  async getStepHistory(range: TimeRange, bucketMs: number): Promise<StepBucket[]> {
    if (this.state.current !== 'granted' && this.state.current !== 'requested') {
      throw new Error(`Step history is unreadable with permission "${this.state.current}"`);
    }
    const buckets = new Map<number, StepBucket>();
    for (const { timestampMs, steps } of this.history.samples) {
      if (timestampMs < range.startMs || timestampMs >= range.endMs) continue;
      const startMs = timestampMs - ((timestampMs - range.startMs) % bucketMs);
      const endMs = Math.min(startMs + bucketMs, range.endMs);
      buckets.set(startMs, { startMs, endMs, steps: steps + (buckets.get(startMs)?.steps ?? 0) });
    }
    return [...buckets.values()].sort((first, second) => first.startMs - second.startMs);
  }
}

/** Steps taken in the background reach only the history, as with the phone's adapter. */
export class SimulatedStepSensor extends SimulatedStepSource implements StepSensor {
  readonly historyDayCount = 7;
  readonly liveSteps = new Emitter<number>();
  private subscribedAtMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly lifecycle: AppLifecycle,
  ) {
    super();
  }

  watchSteps(listener: (stepCount: number) => void): Unsubscribe {
    this.subscribedAtMs = this.clock.now();
    return this.liveSteps.subscribe((stepCount) => {
      if (this.lifecycle.isForeground() && this.state.current === 'granted') listener(stepCount);
    });
  }

  /** Records steps that ended just now, and reports them live in the foreground. */
  addSteps(stepCount: number): void {
    const nowMs = this.clock.now();
    // Under a frozen clock, steps must not be dated before the subscription that reports them.
    const isAtSubscription = this.liveSteps.listenerCount > 0 && nowMs === this.subscribedAtMs;
    this.recordSteps(stepCount, isAtSubscription ? nowMs : nowMs - 1);
    this.liveSteps.emit(stepCount);
  }
}

export class SimulatedHealthStore extends SimulatedStepSource implements HealthStore {
  settingsOpenCount = 0;

  async getDaySteps(day: TimeRange): Promise<number> {
    const [bucket] = await this.getStepHistory(day, day.endMs - day.startMs);
    return bucket?.steps ?? 0;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
