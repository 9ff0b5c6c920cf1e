import type { Database } from '../database/database';
import type { Services } from '../services';
import type { FailureReporter } from './failure-reporter';
import type { Preferences } from './preferences';
import type { TodayTracker } from './today-tracker';

/** What every long-lived service is constructed with. */
export interface RuntimeCore {
  services: Services;
  database: Database;
  preferences: Preferences;
  failures: FailureReporter;
  today: TodayTracker;
}

/** A service that runs outside React, also in a background task with no component tree. */
export interface LongLivedService {
  /**
   * Loads state from storage and subscribes to events. It runs at launch, possibly before
   * onboarding, and again after a restore or an erase. Slow work continues after it resolves.
   */
  start(): Promise<void>;
  /** Unsubscribes, clears timers and waits for pending writes. */
  stop(): Promise<void>;
}
