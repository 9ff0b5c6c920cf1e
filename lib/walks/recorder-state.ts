import type { RouteSections } from '@/domain/distance/display-route';
import type { WalkReading } from '@/domain/walks/active-walk';
import type { GpsSignal } from '@/domain/walks/gps-signal';
import type { UnrecordedPeriod } from '@/domain/walks/recovery';
import type { WalkType } from '@/domain/walks/walk-types';

import type { LocationAccess } from '../device/location/location-tracker';

/**
 * A signal rating while location updates run. Otherwise it is the reason why they do not: `off`
 * (the map is off), a location access other than `precise`, `paused`, or `failed` to start.
 */
export type GpsStatus =
  GpsSignal | Exclude<LocationAccess, 'precise'> | 'off' | 'paused' | 'failed';

/**
 * The active walk. `paceSecPerKm` and `cadenceSpm` cover the last 60 s. The pace is reliable when
 * `isPaceGpsBacked`, or when `strideSource` is not "height"; otherwise compare cadence.
 */
export interface LiveWalk extends WalkReading {
  id: string;
  type: WalkType;
  planDayId: string | null;
  startedAtMs: number;
  /** An interrupted walk is `paused` until the user decides. */
  status: 'recording' | 'paused';
  isMapOn: boolean;
  gpsStatus: GpsStatus;
  /** True while location updates keep the app running with the screen locked. */
  isTrackingLocation: boolean;
  /** At most 2,000 points. The same object until a fix is added. */
  route: RouteSections;
}

/** A walk that an earlier process left unfinished. */
export interface WalkRecovery {
  /** Continuous stepping after the last save, which counts only if the user confirms it. */
  unrecordedPeriod: UnrecordedPeriod | null;
}

export interface RecorderState {
  /** Replaced on every timer tick, step event and batch of fixes, in the background too. */
  walk: LiveWalk | null;
  /** Set in the foreground, until the user resumes, finishes or postpones the interrupted walk. */
  recovery: WalkRecovery | null;
  locationAccess: LocationAccess;
  /** The walk that this process finished last. Set as `walk` becomes null; cleared by a new walk. */
  finishedWalkId: string | null;
}
