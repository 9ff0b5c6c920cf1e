import type { ActiveWalk } from '@/domain/walks/active-walk';

import type { LocationController } from './location-controller';
import type { GpsStatus, LiveWalk } from './recorder-state';
import type { WalkRecording } from './walk-recording';

/** Returns the current state of `recording`, as the recorder publishes it. */
export function describeWalk(recording: WalkRecording, location: LocationController): LiveWalk {
  const { row, walk } = recording;
  return {
    ...recording.takeReading(),
    id: row.id,
    type: row.type,
    planDayId: row.planDayId,
    startedAtMs: row.startedAtMs,
    status: walk.isRecording ? 'recording' : 'paused',
    isMapOn: walk.isMapOn,
    gpsStatus: getGpsStatus(walk, location),
    isTrackingLocation: location.updateState === 'running',
    route: walk.getRoute(),
  };
}

function getGpsStatus(walk: ActiveWalk, { access, updateState }: LocationController): GpsStatus {
  if (!walk.isMapOn) return 'off';
  if (access !== 'precise') return access;
  if (!walk.isRecording) return 'paused';
  return updateState === 'failed' ? 'failed' : walk.getGpsSignal();
}
