import type { TimeRange } from '../time';
import type { RouteFix, WalkRecord } from './types';

/**
 * A minute of walking is about 80 m, which is long compared with the GPS error at its two ends.
 * It is also the resolution of the step history.
 */
export const WINDOW_MS = 60_000;

/** A range of active time: consecutive fixes of one section, or a gap, which has no fixes. */
export interface WalkWindow extends TimeRange {
  fixes: readonly RouteFix[];
}

/** Returns the window from the first to the last of `fixes`, or null if they span no time. */
export function createGpsWindow(fixes: readonly RouteFix[]): WalkWindow | null {
  const first = fixes[0];
  const last = fixes.at(-1);
  if (!first || !last || first === last) return null;
  return { startMs: first.timestampMs, endMs: last.timestampMs, fixes };
}

/** Divides active time into windows that cover it without overlap. */
export class WindowSplitter {
  /** The start of the time that is in no closed window and has no fix yet; null while paused. */
  private gapStartMs: number | null = null;
  private openFixes: RouteFix[] = [];

  constructor(private readonly onWindowClosed: (window: WalkWindow) => void) {}

  /** Starts an active interval, ending the current one if there is one. */
  startInterval(timestampMs: number): void {
    this.endInterval(timestampMs);
    this.gapStartMs = timestampMs;
  }

  endInterval(timestampMs: number): void {
    for (const window of this.getOpenWindows(timestampMs)) this.onWindowClosed(window);
    this.gapStartMs = null;
    this.openFixes = [];
  }

  addFix(fix: RouteFix): void {
    if (this.openFixes[0]?.sectionIndex !== fix.sectionIndex) this.startInterval(fix.timestampMs);
    this.openFixes.push(fix);
    this.gapStartMs = fix.timestampMs;
    this.closeFullWindow(fix.timestampMs);
  }

  /** Returns the windows that would close if the interval ended at `nowMs`. */
  getOpenWindows(nowMs: number): WalkWindow[] {
    if (this.gapStartMs === null) return [];
    const gpsWindow = createGpsWindow(this.openFixes);
    const windows = gpsWindow ? [gpsWindow] : [];
    if (nowMs > this.gapStartMs)
      windows.push({ startMs: this.gapStartMs, endMs: nowMs, fixes: [] });
    return windows;
  }

  /**
   * Closes a window only once half of the next one exists. Its steps have arrived by then, and
   * a section never ends in a remainder that is too short to classify.
   */
  private closeFullWindow(latestMs: number): void {
    const startMs = this.openFixes[0]?.timestampMs ?? latestMs;
    if (latestMs - startMs < 1.5 * WINDOW_MS) return;
    const endIndex = this.openFixes.findIndex((fix) => fix.timestampMs - startMs >= WINDOW_MS);
    const window = createGpsWindow(this.openFixes.slice(0, endIndex + 1));
    if (window) this.onWindowClosed(window);
    this.openFixes = this.openFixes.slice(endIndex);
  }
}

/** Returns `record` with its fixes and active intervals in time order. */
export function sortRecord(record: WalkRecord): WalkRecord {
  return {
    ...record,
    fixes: [...record.fixes].sort((a, b) => a.timestampMs - b.timestampMs),
    activeIntervals: [...record.activeIntervals].sort(
      (a, b) => a.startMs - b.startMs || a.endMs - b.endMs,
    ),
  };
}

/**
 * Feeds a sorted record to `splitter`, and leaves its last interval open. Duplicate fixes and
 * fixes outside the map-on intervals are skipped.
 */
export function replayRecord(sortedRecord: WalkRecord, splitter: WindowSplitter): void {
  const { fixes, activeIntervals } = sortedRecord;
  let fixIndex = 0;
  for (const interval of activeIntervals) {
    splitter.startInterval(interval.startMs);
    for (; fixIndex < fixes.length; fixIndex += 1) {
      const fix = fixes[fixIndex] as RouteFix;
      if (fix.timestampMs > interval.endMs) break;
      const isDuplicate = fix.timestampMs === fixes[fixIndex - 1]?.timestampMs;
      const isRecorded = interval.isMapOn && fix.timestampMs >= interval.startMs;
      if (isRecorded && !isDuplicate) splitter.addFix(fix);
    }
    if (interval !== activeIntervals.at(-1)) splitter.endInterval(interval.endMs);
  }
}
