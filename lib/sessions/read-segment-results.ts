import { measureTimeSplit, type Split } from '@/domain/distance/splits';
import { estimateStrideM } from '@/domain/distance/stride';
import type { Segment } from '@/domain/plans/plan';
import { type Effort, type EffortReading, rateEffort } from '@/domain/sessions/effort';
import { getWalkedSec } from '@/domain/sessions/timeline';

import type { Session } from '../database/database';
import { findSessionWalk } from '../database/repositories/sessions';
import type { Walk } from '../database/repositories/walks';
import { loadWalkTrack } from '../walks/load-walk-track';

export interface SegmentResult {
  segment: Segment;
  isSkipped: boolean;
  walkedSec: number;
  verdict: Effort['verdict'];
}

/** Returns the result of each segment of a finished session, and none for a free walk. */
export async function readSegmentResults(
  session: Session,
  walkId: string,
): Promise<SegmentResult[]> {
  const sessionWalk = await findSessionWalk(session, walkId);
  if (!sessionWalk) return [];
  const { walk, timeline } = sessionWalk;
  const { series, sections } = await loadWalkTrack(session, walk);
  return timeline.map((span) => {
    const { segment, startSec } = span;
    const walkedSec = getWalkedSec(span, walk.durationSec);
    const split = measureTimeSplit(series, startSec, startSec + walkedSec);
    const reading = toEffortReading(split, walk, sections.length > 0);
    return {
      segment,
      walkedSec,
      isSkipped: walk.skippedSegmentIds.includes(segment.id),
      verdict: rateEffort(reading, segment.targetPaceSecPerKm).verdict,
    };
  });
}

/** The cadence is used only when the distance is steps × the stride from height, and inverts that. */
function toEffortReading(split: Split, walk: Walk, hasRoute: boolean): EffortReading {
  const speedMps = split.durationSec > 0 ? split.distanceM / split.durationSec : null;
  return {
    speedMps,
    paceSecPerKm: split.paceSecPerKm,
    cadenceSpm: speedMps === null ? null : (60 * speedMps) / estimateStrideM(walk.heightCm),
    isPaceGpsBacked: hasRoute,
    strideSource: walk.previousStrideM === null ? 'height' : 'previous-walk',
  };
}
