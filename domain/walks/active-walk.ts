import { computeSum } from '../arrays';
import { DisplayRoute, type RouteSections } from '../distance/display-route';
import type { GpsFix, StepInterval, WalkerProfile } from '../distance/types';
import { type LiveReading, WalkMeter } from '../distance/walk-meter';
import { MINUTE_MS, SECOND_MS } from '../time';
import { type GpsSignal, rateGpsSignal } from './gps-signal';
import type { UnrecordedPeriod } from './recovery';
import { sumDurationsMs } from './time-ranges';
import { toWalkRecord, type WalkLog } from './walk-log';

/** Consecutive live counts are stored as one interval of about this length. */
const LIVE_STEP_INTERVAL_MS = 10 * SECOND_MS;
/** GPS time can be ahead of the phone's clock. A fix that is further ahead is faulty. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

export interface WalkReading extends LiveReading {
  /** Fractional seconds, pauses excluded. */
  activeSec: number;
  /** The steps known so far. Those of a locked period are added on return. */
  steps: number;
}

/**
 * An unfinished walk in memory: its log, and the figures derived from the log. It starts paused.
 * Every method acts at the time of the last `advanceTo`.
 */
export class ActiveWalk {
  isRecording = false;
  isMapOn: boolean;
  /** The distance last displayed. */
  liveDistanceM: number;
  private nowMs: number;
  /** How far the clock was set back during the walk, whose own time never moves backwards. */
  private clockOffsetMs = 0;
  private meter: WalkMeter;
  private stepCount: number;
  private readonly displayRoute: DisplayRoute;
  private cachedRoute: RouteSections | null = null;

  constructor(
    readonly log: WalkLog,
    private readonly walker: WalkerProfile,
    state: { isMapOn: boolean; liveDistanceM: number },
  ) {
    this.isMapOn = state.isMapOn;
    this.liveDistanceM = state.liveDistanceM;
    this.nowMs = log.activeIntervals.at(-1)?.endMs ?? 0;
    this.displayRoute = new DisplayRoute(log.fixes);
    this.meter = this.restoreMeter();
    this.stepCount = this.countSteps();
  }

  /** Moves the walk's time on to the clock's `timestampMs`, and returns the walk's time. */
  advanceTo(timestampMs: number): number {
    this.clockOffsetMs = Math.max(this.clockOffsetMs, this.nowMs - timestampMs);
    this.nowMs = timestampMs + this.clockOffsetMs;
    const interval = this.log.activeIntervals.at(-1);
    if (this.isRecording && interval) interval.endMs = this.nowMs;
    return this.nowMs;
  }

  resume(): void {
    if (this.isRecording) return;
    this.isRecording = true;
    this.startInterval();
  }

  /** Reopens the last interval, so that the time since its end counts as active. */
  continueLastInterval(): void {
    this.isRecording = true;
    this.meter = this.restoreMeter();
  }

  pause(): void {
    this.isRecording = false;
    this.meter.endInterval(this.nowMs);
  }

  setMapOn(isMapOn: boolean): void {
    if (isMapOn === this.isMapOn) return;
    this.isMapOn = isMapOn;
    if (this.isRecording) this.startInterval();
  }

  /** Adds a batch of `fixes`, which can be unsorted and contain duplicates. */
  addFixes(fixes: readonly GpsFix[]): void {
    const sortedFixes = fixes
      .map((fix) => ({ ...fix, timestampMs: fix.timestampMs + this.clockOffsetMs }))
      .filter((fix) => fix.timestampMs <= this.nowMs + MAX_CLOCK_SKEW_MS)
      .sort((first, second) => first.timestampMs - second.timestampMs);
    for (const fix of sortedFixes) {
      const routeFix = this.meter.addFix(fix);
      if (!routeFix) continue;
      this.log.fixes.push(routeFix);
      this.displayRoute.addPoint(routeFix);
      this.cachedRoute = null;
    }
  }

  /** Adds a live count. One without a duration is added to the count that it follows. */
  addLiveSteps(interval: StepInterval): void {
    const { startMs, endMs, steps } = interval;
    const last = this.log.steps.live.at(-1);
    const isInstant = startMs === endMs;
    if (last?.endMs === startMs && (isInstant || endMs - last.startMs <= LIVE_STEP_INTERVAL_MS)) {
      last.endMs = endMs;
      last.steps += steps;
    } else if (isInstant) return;
    else this.log.steps.live.push({ ...interval });
    this.meter.addSteps(interval);
    this.stepCount += steps;
  }

  /** `history` must keep the objects of its unchanged intervals, whose time is not remeasured. */
  setStepHistory(history: StepInterval[]): void {
    const firstChange = history.find((bucket, index) => bucket !== this.log.steps.history[index]);
    if (!firstChange) return;
    this.log.steps.history = history;
    this.meter.replaceSteps(toWalkRecord(this.log).stepIntervals, firstChange.startMs);
    this.stepCount = this.countSteps();
  }

  /** Appends `period`, which starts where the paused walk ends, as active time without a route. */
  addUnrecordedPeriod({ startMs, endMs, buckets }: UnrecordedPeriod): void {
    this.log.activeIntervals.push({ startMs, endMs, isMapOn: false });
    this.meter.startInterval(startMs, false);
    this.meter.endInterval(endMs);
    this.setStepHistory([...this.log.steps.history, ...buckets]);
  }

  takeReading(): WalkReading {
    const reading = this.meter.takeReading(this.nowMs);
    this.liveDistanceM = reading.distanceM;
    const activeSec = sumDurationsMs(this.log.activeIntervals) / SECOND_MS;
    return { ...reading, activeSec, steps: Math.round(this.stepCount) };
  }

  getGpsSignal(): GpsSignal {
    const sinceMs = this.log.activeIntervals.at(-1)?.startMs ?? this.nowMs;
    return rateGpsSignal(this.log.fixes.at(-1), sinceMs, this.nowMs);
  }

  /** Returns the same object until a fix is added. */
  getRoute(): RouteSections {
    this.cachedRoute ??= this.displayRoute.getSections();
    return this.cachedRoute;
  }

  private startInterval(): void {
    const { nowMs, isMapOn } = this;
    this.log.activeIntervals.push({ startMs: nowMs, endMs: nowMs, isMapOn });
    this.meter.startInterval(nowMs, isMapOn);
  }

  private restoreMeter(): WalkMeter {
    const state = { isRecording: this.isRecording, minDistanceM: this.liveDistanceM };
    return WalkMeter.restore(toWalkRecord(this.log), this.walker, state);
  }

  private countSteps(): number {
    return computeSum(this.log.activeIntervals.map((range) => this.meter.countSteps(range)));
  }
}
