import { computeSum } from '../arrays';
import { measureHaversineM } from './geometry';
import { StepTimeline } from './step-timeline';
import { selectStride } from './stride';
import type { Coordinate, DistanceSample, WalkerProfile, WalkRecord } from './types';
import { measureWindowM, sampleStrideM } from './window-distance';
import { replayRecord, sortRecord, type WalkWindow, WindowSplitter } from './window-splitter';

const SAMPLE_INTERVAL_MS = 10_000;

export interface WalkMeasurement {
  distanceM: number;
  /** Active time only. */
  durationSec: number;
  /** The known steps within active time. */
  steps: number;
  /** The stride that the measurement used. */
  strideM: number;
  /** The stride that this walk's GPS showed, or null with too little straight walking. */
  learnedStrideM: number | null;
  /** Runs from (0, 0) to (`durationSec`, `distanceM`), with a sample about every 10 s. */
  series: DistanceSample[];
}

/**
 * Measures a whole walk from its stored inputs, with the rules of the live meter and the stride
 * of the whole walk. Call it at Finish, and again when the step history has more steps.
 */
export function measureWalk(record: WalkRecord, profile: WalkerProfile): WalkMeasurement {
  const timeline = new StepTimeline(record.stepIntervals);
  const windows = splitIntoWindows(record);
  const strideSamplesM = windows.flatMap((window) => sampleStrideM(window, timeline) ?? []);
  const stride = selectStride(strideSamplesM, profile);

  const series: DistanceSample[] = [{ activeSec: 0, distanceM: 0 }];
  let activeMs = 0;
  let distanceM = 0;
  for (const window of windows) {
    const windowM = measureWindowM(window, timeline, stride);
    for (const { elapsedMs, share } of sampleProgress(window, timeline)) {
      const activeSec = (activeMs + elapsedMs) / 1000;
      series.push({ activeSec, distanceM: distanceM + share * windowM });
    }
    activeMs += window.endMs - window.startMs;
    distanceM += windowM;
  }

  return {
    distanceM,
    durationSec: activeMs / 1000,
    steps: Math.round(computeSum(windows.map((window) => timeline.countSteps(window).steps))),
    strideM: stride.lengthM,
    learnedStrideM: stride.source === 'current-walk' ? stride.lengthM : null,
    series,
  };
}

function splitIntoWindows(record: WalkRecord): WalkWindow[] {
  const windows: WalkWindow[] = [];
  const splitter = new WindowSplitter((window) => windows.push(window));
  const sortedRecord = sortRecord(record);
  replayRecord(sortedRecord, splitter);
  const lastInterval = sortedRecord.activeIntervals.at(-1);
  if (lastInterval) splitter.endInterval(lastInterval.endMs);
  return windows;
}

/** Returns the share of the window's distance reached by each sample time, ending with 1. */
function sampleProgress(
  { startMs, endMs, fixes }: WalkWindow,
  timeline: StepTimeline,
): { elapsedMs: number; share: number }[] {
  const pathsM = measureCumulativePathsM(fixes);
  const measureProgress = (untilMs: number): number =>
    fixes.length > 0
      ? (pathsM[fixes.findLastIndex((fix) => fix.timestampMs <= untilMs)] ?? 0)
      : timeline.countSteps({ startMs, endMs: untilMs }).steps;

  const durationMs = endMs - startMs;
  const totalProgress = measureProgress(endMs);
  return Array.from({ length: Math.ceil(durationMs / SAMPLE_INTERVAL_MS) }, (_, index) => {
    const elapsedMs = Math.min(durationMs, (index + 1) * SAMPLE_INTERVAL_MS);
    const share =
      totalProgress > 0
        ? measureProgress(startMs + elapsedMs) / totalProgress
        : elapsedMs / durationMs;
    return { elapsedMs, share };
  });
}

/** Returns the length of the path from the first of `points` to each of them. */
function measureCumulativePathsM(points: readonly Coordinate[]): number[] {
  let pathM = 0;
  return points.map((point, index) => {
    pathM += measureHaversineM(points[index - 1] ?? point, point);
    return pathM;
  });
}
