import { Pedometer } from 'expo-sensors';

import { Emitter, type Unsubscribe } from '../../emitter';
import type { AppLifecycle } from '../system';

/**
 * Shares one native subscription among any number of listeners, and turns its cumulative counts
 * into increments. The subscription is closed in the background, which rules out a catch-up event
 * and replaces a subscription that ended with a destroyed Android activity.
 */
export class PedometerStream {
  private readonly increments = new Emitter<number>();
  private nativeSubscription: Pedometer.Subscription | null = null;
  private hasReportedSteps = false;
  private unwatchForeground: Unsubscribe | undefined;

  /** `initialCount` is what the platform's first event reports before any step. */
  constructor(
    private readonly lifecycle: AppLifecycle,
    private readonly initialCount: number,
  ) {}

  watchSteps(listener: (stepCount: number) => void): Unsubscribe {
    // Once a subscription is reporting, its next event can include steps from before this call.
    let skipsNextEvent = this.hasReportedSteps;
    const unsubscribe = this.increments.subscribe((stepCount) => {
      if (!skipsNextEvent && stepCount > 0) listener(stepCount);
      skipsNextEvent = false;
    });
    this.unwatchForeground ??= this.lifecycle.watchForeground(() => this.updateSubscription());
    this.updateSubscription();

    return () => {
      unsubscribe();
      this.updateSubscription();
      if (this.increments.listenerCount > 0) return;
      this.unwatchForeground?.();
      this.unwatchForeground = undefined;
    };
  }

  private updateSubscription(): void {
    if (this.increments.listenerCount > 0 && this.lifecycle.isForeground()) {
      this.nativeSubscription ??= this.subscribeToPedometer();
    } else {
      this.nativeSubscription?.remove();
      this.nativeSubscription = null;
      this.hasReportedSteps = false;
    }
  }

  private subscribeToPedometer(): Pedometer.Subscription {
    let reportedCount = this.initialCount;
    return Pedometer.watchStepCount(({ steps }) => {
      const increment = Math.max(0, steps - reportedCount);
      reportedCount += increment;
      this.hasReportedSteps ||= increment > 0;
      this.increments.emit(increment);
    });
  }
}
