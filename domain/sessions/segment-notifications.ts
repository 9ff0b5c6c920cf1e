import type { Formatter } from '../format/formatter';
import { SEGMENT_LABELS } from '../plans/labels';
import type { Segment } from '../plans/plan';
import type { ScheduledReminder } from '../reminders/notification';
import { SECOND_MS } from '../time';
import { getEndSec, type Timeline } from './timeline';

export const SESSION_ID_PREFIX = 'session-';
/** iOS rejects a trigger that is less than 1 s ahead when the request reaches it. */
const MIN_LEAD_SEC = 2;

/** Lists a notification for each segment change after `activeSec`, which is reached at `nowMs`. */
export function listSegmentNotifications(
  timeline: Timeline,
  { activeSec, nowMs }: { activeSec: number; nowMs: number },
  formatter: Formatter,
): ScheduledReminder[] {
  const segmentStarts = timeline
    .filter(({ isSkipped }) => !isSkipped)
    .map(({ segment, startSec }) => ({
      name: segment.kind,
      atSec: startSec,
      title: `Time for your ${SEGMENT_LABELS[segment.kind].toLowerCase()}`,
      body: describeSegment(segment, formatter),
    }));
  const completion = {
    name: 'completion',
    atSec: getEndSec(timeline),
    title: 'Session complete',
    body: 'Well done. Open Paceful to see how it went.',
  };
  return [...segmentStarts, completion]
    .filter(({ atSec }) => atSec - activeSec >= MIN_LEAD_SEC)
    .map(({ name, atSec, title, body }) => ({
      id: `${SESSION_ID_PREFIX}${name}`,
      title,
      body,
      path: '/session',
      trigger: { type: 'once', atMs: Math.round(nowMs + (atSec - activeSec) * SECOND_MS) },
    }));
}

function describeSegment(segment: Segment, formatter: Formatter): string {
  const duration = formatter.formatMinutes(segment.durationSec / 60);
  return `${duration} at ${formatter.formatPace(segment.targetPaceSecPerKm)}. ${segment.cue}`;
}
