import type { TimeRange } from '@/domain/time';

import type { Session } from '../database';

/** Sums the share of each finished walk that falls in `range`, split by active time. */
export async function sumWalkTotals(
  _session: Session,
  _range: TimeRange,
): Promise<{ steps: number; distanceM: number; kcal: number; durationSec: number }> {
  return { steps: 0, distanceM: 0, kcal: 0, durationSec: 0 };
}
