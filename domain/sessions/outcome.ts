import { getWalkedSec, type SegmentSpan, type Timeline } from './timeline';

/** The share of the main set that a session ended early needs for its day to be done. */
const MIN_MAIN_SET_SHARE = 0.5;

export interface SessionOutcome {
  skippedSegmentIds: string[];
  dayStatus: 'done' | 'skipped';
}

/** Returns the outcome of a session that ends at `activeSec`, early or not. */
export function deriveOutcome(timeline: Timeline, activeSec: number): SessionOutcome {
  const skippedSegments = timeline
    .filter((span) => span.isSkipped || getWalkedSec(span, activeSec) < getRequiredSec(span))
    .map(({ segment }) => segment);
  return {
    skippedSegmentIds: skippedSegments.map(({ id }) => id),
    dayStatus: skippedSegments.some(({ kind }) => kind === 'main') ? 'skipped' : 'done',
  };
}

/** Returns the active time still needed for the day to be done; null if the main set is skipped. */
export function getSecondsUntilDone(timeline: Timeline, activeSec: number): number | null {
  const span = timeline.find(({ segment }) => segment.kind === 'main');
  if (!span || span.isSkipped) return null;
  return Math.max(0, span.startSec + getRequiredSec(span) - Math.floor(activeSec));
}

/** A warm-up or cool-down only has to be reached. */
function getRequiredSec({ segment }: SegmentSpan): number {
  return segment.kind === 'main' ? Math.ceil(segment.durationSec * MIN_MAIN_SET_SHARE) : 1;
}
