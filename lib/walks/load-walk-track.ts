import { DisplayRoute, type RouteSections } from '@/domain/distance/display-route';
import { measureWalk } from '@/domain/distance/measure-walk';
import type { DistanceSample } from '@/domain/distance/types';
import { toWalkerProfile, toWalkRecord } from '@/domain/walks/walk-log';

import type { Session } from '../database/database';
import { loadWalkLog } from '../database/repositories/walk-logs';
import type { Walk } from '../database/repositories/walks';

export interface WalkTrack {
  /** The route to draw, of at most 2,000 points. Empty for a walk without a route. */
  sections: RouteSections;
  /** Distance by active time, for `computeSplits` and `measureTimeSplit`. */
  series: DistanceSample[];
}

/** Loads the track of a finished walk. It changes only with a write to the `walks` table. */
export async function loadWalkTrack(session: Session, walk: Walk): Promise<WalkTrack> {
  const log = await loadWalkLog(session, walk.id);
  const { series } = measureWalk(toWalkRecord(log), toWalkerProfile(walk));
  return { sections: new DisplayRoute(log.fixes).getSections(), series };
}
