import { SEGMENT_KINDS } from '../plans/plan';
import { findPosition, getEndSec, type SessionPosition, type Timeline } from './timeline';

const PACE_CHECK_INTERVAL_SEC = 60;
/** A pace check or completion that is noticed later than this is dropped. */
const MAX_DELAY_SEC = 10;

/** Orders the cues of a session: by `segmentOrder`, then by `checkIndex`. */
export interface CueKey {
  /** One past the last segment for the completion. */
  segmentOrder: number;
  /** The number of pace checks that are due in the segment so far. */
  checkIndex: number;
}

export type Cue =
  | { type: 'segment' | 'paceCheck'; key: CueKey; position: SessionPosition }
  | { type: 'completion'; key: CueKey };

/**
 * Returns the one cue to play at `activeSec`, given the key of the last one played. A segment
 * that began unnoticed is announced late, since the walker must change pace; no other cue is.
 */
export function findDueCue(
  timeline: Timeline,
  activeSec: number,
  lastKey: CueKey | null,
): Cue | null {
  const lastOrder = lastKey?.segmentOrder ?? -1;
  const position = findPosition(timeline, activeSec);
  if (!position) {
    const key = { segmentOrder: SEGMENT_KINDS.length, checkIndex: 0 };
    const isOnTime = activeSec - getEndSec(timeline) <= MAX_DELAY_SEC;
    return isOnTime && key.segmentOrder > lastOrder ? { type: 'completion', key } : null;
  }

  const { segment, elapsedSec } = position;
  const checkIndex = segment.kind === 'main' ? Math.floor(elapsedSec / PACE_CHECK_INTERVAL_SEC) : 0;
  const key = { segmentOrder: segment.order, checkIndex };
  if (segment.order > lastOrder) return { type: 'segment', key, position };

  const isNewCheck = segment.order === lastOrder && checkIndex > (lastKey?.checkIndex ?? 0);
  const isOnTime = elapsedSec % PACE_CHECK_INTERVAL_SEC <= MAX_DELAY_SEC;
  return isNewCheck && isOnTime ? { type: 'paceCheck', key, position } : null;
}
