import type { TimeRange } from '../time';
import { measureDisplacementM } from './geometry';
import type { StepTimeline } from './step-timeline';
import type { Stride } from './stride';
import { measureSustainedShare } from './track-shape';
import type { RouteFix } from './types';
import { measureWindowM, MIN_TRAVEL_SPEED_MPS } from './window-distance';
import { createGpsWindow } from './window-splitter';

export const PACE_WINDOW_MS = 60_000;
/** Less measured time than this gives a rate that is mostly sensor latency and noise. */
const MIN_MEASURED_MS = 15_000;
/** The time without steps or GPS travel after which the walker counts as stopped. */
const STOP_MS = 10_000;

export interface RecentPace {
  /** The mean speed of the last 60 s, stops included; null when paused or unknown. */
  speedMps: number | null;
  /** The pace of the last 60 s; null when stopped, paused or unknown. */
  paceSecPerKm: number | null;
  /** Steps per minute in the last 60 s; null when paused or when steps are unknown. */
  cadenceSpm: number | null;
  /** True when GPS covers most of the time behind the pace; otherwise it is steps × stride. */
  isPaceGpsBacked: boolean;
}

export const UNKNOWN_PACE: RecentPace = {
  speedMps: null,
  paceSecPerKm: null,
  cadenceSpm: null,
  isPaceGpsBacked: false,
};

/** Measures the rates of `range`, given the latest fixes of the current route section. */
export function measureRecentPace(
  range: TimeRange,
  sectionFixes: readonly RouteFix[],
  timeline: StepTimeline,
  stride: Stride,
): RecentPace {
  const total = timeline.countSteps(range);
  const cadenceSpm =
    total.knownMs >= MIN_MEASURED_MS ? (total.steps / total.knownMs) * 60_000 : null;

  const fixes = sectionFixes.filter((fix) => fix.timestampMs >= range.startMs);
  const window = createGpsWindow(fixes);
  const gpsMs = window ? window.endMs - window.startMs : 0;
  const gpsM = window ? measureWindowM(window, timeline, stride, measureSustainedShare(fixes)) : 0;
  const covered = window ? timeline.countSteps(window) : { steps: 0, knownMs: 0 };
  const measuredMs = gpsMs + total.knownMs - covered.knownMs;
  if (measuredMs < MIN_MEASURED_MS) return { ...UNKNOWN_PACE, cadenceSpm };

  const distanceM = gpsM + (total.steps - covered.steps) * stride.lengthM;
  const speedMps = distanceM / (measuredMs / 1000);
  const hasPace = speedMps > 0 && isMoving(range.endMs, fixes, timeline);
  return {
    speedMps,
    paceSecPerKm: hasPace ? 1000 / speedMps : null,
    cadenceSpm,
    isPaceGpsBacked: gpsMs > measuredMs / 2,
  };
}

function isMoving(nowMs: number, fixes: readonly RouteFix[], timeline: StepTimeline): boolean {
  const startMs = nowMs - STOP_MS;
  if (timeline.countSteps({ startMs, endMs: nowMs }).steps > 0) return true;

  // Starts at the last fix before `startMs`, so that sparse fixes still span a segment.
  const earlierCount = fixes.filter((fix) => fix.timestampMs <= startMs).length;
  const window = createGpsWindow(fixes.slice(Math.max(0, earlierCount - 1)));
  if (!window) return false;
  const elapsedSec = (window.endMs - window.startMs) / 1000;
  return measureDisplacementM(window.fixes) > MIN_TRAVEL_SPEED_MPS * elapsedSec;
}
