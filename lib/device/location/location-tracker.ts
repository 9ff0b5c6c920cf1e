import type { GpsFix } from '@/domain/distance/types';

import type { Unsubscribe } from '../../emitter';

/** `unknown` means that the system prompt can still be shown. */
export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'servicesOff' | 'unknown';

/** Receives fixes in any order. The background task stays alive until the promise settles. */
export type FixListener = (fixes: GpsFix[]) => Promise<void>;

export interface LocationTracker {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Starts updates that continue with the screen locked. Call it in the foreground only. */
  start(): Promise<void>;
  /** Stops updates, including those that an earlier process started. */
  stop(): Promise<void>;
  /** Sets the only listener. */
  watchFixes(listener: FixListener): Unsubscribe;
}
