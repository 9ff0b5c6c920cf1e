import { computeSum } from '../arrays';
import type { TimeRange } from '../time';
import { FixFilter } from './fix-filter';
import { measureRecentPace, PACE_WINDOW_MS, type RecentPace, UNKNOWN_PACE } from './recent-pace';
import { StepTimeline } from './step-timeline';
import { selectStride, type Stride, type StrideSource } from './stride';
import type { GpsFix, RouteFix, StepInterval, WalkerProfile, WalkRecord } from './types';
import { measureWindowM, sampleStrideM } from './window-distance';
import { replayRecord, sortRecord, type WalkWindow, WindowSplitter } from './window-splitter';

interface MeasuredWindow extends WalkWindow {
  strideSampleM: number | null;
  /** The distance from the start of the walk to the end of the window. */
  totalM: number;
}

export interface LiveReading extends RecentPace {
  /** Never lower than in an earlier reading. */
  distanceM: number;
  strideM: number;
  /** With "height" and no GPS backing, the pace is a rough estimate: compare cadence instead. */
  strideSource: StrideSource;
}

export interface RestoreState {
  /** True to continue the record's last interval and section; false to restore as paused. */
  isRecording: boolean;
  /** The distance last displayed, below which no reading will fall. */
  minDistanceM: number;
}

/**
 * Measures a walk while it is recorded. Call the methods in time order; fixes and steps can lag
 * the clock by some seconds. A new meter is paused until `startInterval`.
 */
export class WalkMeter {
  private readonly filter = new FixFilter();
  private readonly splitter = new WindowSplitter((window) => this.pendingWindows.push(window));
  private timeline = new StepTimeline();
  private readonly measuredWindows: MeasuredWindow[] = [];
  /** Closed windows that the next reading will measure. */
  private readonly pendingWindows: WalkWindow[] = [];
  private stride: Stride;
  private displayedDistanceM = 0;
  /** The time of the last start or resume; null while paused. */
  private activeSinceMs: number | null = null;
  /** The fixes of the current section that can still fall in the pace window. */
  private recentFixes: RouteFix[] = [];

  constructor(private readonly profile: WalkerProfile) {
    this.stride = selectStride([], profile);
  }

  /** Rebuilds a meter from stored inputs after a process kill, at a cost linear in their length. */
  static restore(record: WalkRecord, profile: WalkerProfile, state: RestoreState): WalkMeter {
    const meter = new WalkMeter(profile);
    meter.displayedDistanceM = state.minDistanceM;
    meter.timeline = new StepTimeline(record.stepIntervals);
    const sortedRecord = sortRecord(record);
    const lastInterval = sortedRecord.activeIntervals.at(-1);
    if (!lastInterval) return meter;

    replayRecord(sortedRecord, meter.splitter);
    meter.activeSinceMs = lastInterval.startMs;
    if (lastInterval.isMapOn) meter.filter.enable(lastInterval.startMs);
    const lastFix = sortedRecord.fixes.at(-1);
    if (lastFix) meter.filter.continueFrom(lastFix);
    meter.recentFixes = sortedRecord.fixes.filter(
      (fix) =>
        fix.sectionIndex === lastFix?.sectionIndex &&
        fix.timestampMs >= lastInterval.endMs - PACE_WINDOW_MS,
    );
    if (!state.isRecording) meter.endInterval(lastInterval.endMs);
    meter.measurePendingWindows(meter.splitter.getOpenWindows(lastInterval.endMs));
    return meter;
  }

  /** Starts an active interval, ending the current one: call it on start, resume, map on and off. */
  startInterval(timestampMs: number, isMapOn: boolean): void {
    this.splitter.startInterval(timestampMs);
    this.activeSinceMs ??= timestampMs;
    if (isMapOn) this.filter.enable(timestampMs);
    else this.filter.disable();
  }

  /** Pauses. Add the steps up to `timestampMs` first. Nothing counts until `startInterval`. */
  endInterval(timestampMs: number): void {
    this.splitter.endInterval(timestampMs);
    this.activeSinceMs = null;
    this.filter.disable();
  }

  /**
   * Returns the fix to store and draw, or null if `fix` is rejected. The meter has no clock: the
   * caller drops a fix dated in the future, which would make later ones out of order.
   */
  addFix(fix: GpsFix): RouteFix | null {
    const routeFix = this.filter.filterFix(fix);
    if (!routeFix) return null;
    this.splitter.addFix(routeFix);
    this.recentFixes = [...this.recentFixes, routeFix].filter(
      ({ sectionIndex, timestampMs }) =>
        sectionIndex === routeFix.sectionIndex &&
        timestampMs >= routeFix.timestampMs - PACE_WINDOW_MS,
    );
    return routeFix;
  }

  /**
   * Adds the steps since the previous interval; `endMs` must be later than `startMs`. While the
   * sensor is live, call it every few seconds, with `steps: 0` too. While the phone is locked or
   * motion access is denied, do not call it. For steps of an earlier period, use `replaceSteps`.
   */
  addSteps(interval: StepInterval): void {
    this.timeline.addInterval(interval);
  }

  /** Replaces all steps, and measures again only the windows that end after `changedSinceMs`. */
  replaceSteps(intervals: readonly StepInterval[], changedSinceMs: number): void {
    this.timeline = new StepTimeline(intervals);
    const keptCount =
      this.measuredWindows.findLastIndex(({ endMs }) => endMs <= changedSinceMs) + 1;
    this.pendingWindows.unshift(...this.measuredWindows.splice(keptCount));
  }

  countSteps(range: TimeRange): number {
    return this.timeline.countSteps(range).steps;
  }

  /** Returns the live figures at `nowMs`. The meter needs no other timer event. */
  takeReading(nowMs: number): LiveReading {
    if (this.pendingWindows.length > 0) this.measurePendingWindows();
    const distanceM = this.getMeasuredDistanceM() + this.measureOpenWindowsM(nowMs);
    this.displayedDistanceM = Math.max(this.displayedDistanceM, distanceM);
    return {
      ...this.measurePace(nowMs),
      distanceM: this.displayedDistanceM,
      strideM: this.stride.lengthM,
      strideSource: this.stride.source,
    };
  }

  private measurePace(nowMs: number): RecentPace {
    if (this.activeSinceMs === null) return UNKNOWN_PACE;
    const range = { startMs: Math.max(this.activeSinceMs, nowMs - PACE_WINDOW_MS), endMs: nowMs };
    return measureRecentPace(range, this.recentFixes, this.timeline, this.stride);
  }

  private measureOpenWindowsM(nowMs: number): number {
    const windows = this.splitter.getOpenWindows(nowMs);
    return computeSum(windows.map((window) => measureWindowM(window, this.timeline, this.stride)));
  }

  private getMeasuredDistanceM(): number {
    return this.measuredWindows.at(-1)?.totalM ?? 0;
  }

  /** Updates the stride first, from every closed window and from `openWindows`. */
  private measurePendingWindows(openWindows: readonly WalkWindow[] = []): void {
    const sampledWindows = this.pendingWindows.splice(0).map((window) => ({
      ...window,
      strideSampleM: sampleStrideM(window, this.timeline),
    }));
    const samplesM = [
      ...[...this.measuredWindows, ...sampledWindows].map((window) => window.strideSampleM),
      ...openWindows.map((window) => sampleStrideM(window, this.timeline)),
    ].filter((sampleM) => sampleM !== null);
    this.stride = selectStride(samplesM, this.profile);
    for (const window of sampledWindows) {
      const totalM =
        this.getMeasuredDistanceM() + measureWindowM(window, this.timeline, this.stride);
      this.measuredWindows.push({ ...window, totalM });
    }
  }
}
