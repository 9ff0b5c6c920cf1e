import type { Formatter } from '../format/formatter';
import { getAveragePace } from './walk-figures';

/** "31:00 · 11:54 /km", or the duration alone for a walk that has no pace. */
export function formatDurationAndPace(
  walk: { distanceM: number; durationSec: number },
  formatter: Formatter,
): string {
  const duration = formatter.formatTimer(walk.durationSec);
  const paceSecPerKm = getAveragePace(walk);
  return paceSecPerKm === null ? duration : `${duration} · ${formatter.formatPace(paceSecPerKm)}`;
}
