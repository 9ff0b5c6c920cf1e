import type { Unsubscribe } from '../../emitter';

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'servicesOff' | 'unknown';

export interface LocationFix {
  timestampMs: number;
  latitude: number;
  longitude: number;
  accuracyM: number | null;
}

export interface LocationTracker {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Starts updates that continue with the screen locked. */
  start(): Promise<void>;
  /** Stops updates, including those that an earlier process started. */
  stop(): Promise<void>;
  watchFixes(listener: (fixes: LocationFix[]) => void): Unsubscribe;
}
