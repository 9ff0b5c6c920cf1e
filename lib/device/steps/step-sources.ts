import type { PermissionState } from '@/domain/profile';
import type { DateKey, TimeRange } from '@/domain/time';

import type { Unsubscribe } from '../../emitter';

export interface StepBucket extends TimeRange {
  steps: number;
}

export interface StepSource {
  /** Returns `unknown` for as long as `requestPermission` can show a prompt. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /**
   * Splits `range` into buckets of `bucketMs` from its start; the last may be shorter. Buckets
   * without steps may be omitted. `bucketMs` is whole minutes, or the duration of `range`. Rejects
   * when the history cannot be read.
   */
  getStepHistory(range: TimeRange, bucketMs: number): Promise<StepBucket[]>;
}

/** The phone's own motion sensor and its history. */
export interface StepSensor extends StepSource {
  /** The number of days that the history retains. */
  readonly historyDayCount: number;
  /**
   * Calls `listener` with the steps taken since its previous call. Call it only with permission.
   * No event includes steps from before the subscription. Events stop in the background, and
   * never include the steps taken there.
   */
  watchSteps(listener: (stepCount: number) => void): Unsubscribe;
}

/** HealthKit or Health Connect, which merge the steps of the phone and a paired watch. */
export interface HealthStore extends StepSource {
  getDaySteps(day: TimeRange & { date: DateKey }): Promise<number>;
  /** Opens the place where the user can change Paceful's access. */
  openSettings(): Promise<void>;
}
