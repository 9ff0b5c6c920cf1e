import { getMinuteStartMs } from '@/domain/activity/day-ranges';
import type { StepSample } from '@/domain/activity/step-samples';

import type { Unsubscribe } from '../emitter';
import type { Services } from '../services';

/**
 * One subscription to the motion sensor. It covers exactly the time from `startMs` on, so its
 * samples can be added to a history that ends at `startMs`.
 */
export class LiveSteps {
  readonly startMs: number;
  readonly unsubscribe: Unsubscribe;
  private readonly stepsByMinute = new Map<number, number>();

  constructor(
    { clock, stepSensor }: Pick<Services, 'clock' | 'stepSensor'>,
    onSample: (sample: StepSample) => void,
  ) {
    this.startMs = clock.now();
    this.unsubscribe = stepSensor.watchSteps((steps) => {
      // The steps precede their event, so one delivered at exactly 00:00 belongs to 23:59.
      const startMs = getMinuteStartMs(Math.max(this.startMs, clock.now() - 1));
      this.stepsByMinute.set(startMs, (this.stepsByMinute.get(startMs) ?? 0) + steps);
      onSample({ startMs, steps });
    });
  }

  listSamples(): StepSample[] {
    return [...this.stepsByMinute].map(([startMs, steps]) => ({ startMs, steps }));
  }
}
