import { findPosition, type SessionPosition, type Timeline } from '@/domain/sessions/timeline';
import { useWalkRecorder } from '@/hooks/use-walk-recorder';

/** Subscribes to one value of the position, which is null at the end. `select` creates no object. */
export function useSessionPosition<Value>(
  timeline: Timeline,
  select: (position: SessionPosition | null) => Value,
): Value {
  return useWalkRecorder(({ walk }) => select(findPosition(timeline, walk?.activeSec ?? 0)));
}
