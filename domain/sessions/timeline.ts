import type { Segment } from '../plans/plan';

export interface SegmentSkip {
  segmentId: string;
  /** The walk's active time at the skip, in whole seconds. */
  activeSec: number;
}

/** A segment's half-open range of active time. */
export interface SegmentSpan {
  segment: Segment;
  startSec: number;
  endSec: number;
  /** True when the user skipped the segment, which ends the span at the time of the skip. */
  isSkipped: boolean;
}

/** The spans of a session, in order and without gaps, from active time 0. */
export type Timeline = readonly SegmentSpan[];

/** Times are whole seconds within `segment`, and add up to its duration. */
export interface SessionPosition {
  segment: Segment;
  elapsedSec: number;
  remainingSec: number;
}

export function buildTimeline(
  segments: readonly Segment[],
  skips: readonly SegmentSkip[],
): Timeline {
  const spans: SegmentSpan[] = [];
  for (const segment of segments) {
    const startSec = getEndSec(spans);
    const skip = skips.find(({ segmentId }) => segmentId === segment.id);
    const endSec = Math.min(startSec + segment.durationSec, skip?.activeSec ?? Infinity);
    spans.push({ segment, startSec, endSec: Math.max(startSec, endSec), isSkipped: !!skip });
  }
  return spans;
}

/** Returns the active time at which the session ends. */
export function getEndSec(timeline: Timeline): number {
  return timeline.at(-1)?.endSec ?? 0;
}

/**
 * Returns the position at `activeSec`, or null when the session is over. A skipped segment is
 * never current, even when a process kill lost the seconds of active time before its skip.
 */
export function findPosition(timeline: Timeline, activeSec: number): SessionPosition | null {
  const span = timeline.find(({ endSec, isSkipped }) => !isSkipped && activeSec < endSec);
  if (!span) return null;
  const elapsedSec = getWalkedSec(span, activeSec);
  return { segment: span.segment, elapsedSec, remainingSec: span.segment.durationSec - elapsedSec };
}

/** Returns the whole seconds of `span` that precede `activeSec`. */
export function getWalkedSec({ startSec, endSec }: SegmentSpan, activeSec: number): number {
  return Math.max(0, Math.min(Math.floor(activeSec), endSec) - startSec);
}
