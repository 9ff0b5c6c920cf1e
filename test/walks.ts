import { insertFinishedWalk } from '@/dev/sample-data/finished-walk';
import { moveCoordinate, START_COORDINATE } from '@/dev/simulated/move-coordinate';

const FIX_INTERVAL_SEC = 10;

/** Stores a finished walk due north at a constant speed. `start` is a local time. */
export function insertStraightWalk(session, walk) {
  const { start, id = start, type = 'walk', distanceM = 2000, durationSec = 1500 } = walk;
  const startMs = new Date(start).getTime();
  const range = { startMs, endMs: startMs + durationSec * 1000 };
  const fixCount = walk.hasRoute === false ? 0 : durationSec / FIX_INTERVAL_SEC + 1;
  const fixes = Array.from({ length: fixCount }, (_, index) => ({
    timestampMs: startMs + index * FIX_INTERVAL_SEC * 1000,
    ...moveCoordinate(START_COORDINATE, (distanceM * index) / (fixCount - 1), 0),
    accuracyM: 5,
    sectionIndex: 0,
  }));
  const record = {
    fixes,
    activeIntervals: [{ ...range, isMapOn: fixCount > 0 }],
    stepIntervals: [{ ...range, steps: Math.round(distanceM / 0.75) }],
  };
  return insertFinishedWalk(session, { id, type, record });
}
