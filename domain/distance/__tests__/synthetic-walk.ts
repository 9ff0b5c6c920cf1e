import fc from 'fast-check';

import { METERS_PER_DEGREE } from '../geometry';
import { measureWalk } from '../measure-walk';
import type { ActiveInterval, RouteFix, StepInterval, WalkerProfile } from '../types';
import { type LiveReading, WalkMeter } from '../walk-meter';

export const START_MS = Date.UTC(2027, 0, 10, 9);
export const PROFILE: WalkerProfile = { heightCm: 170, isRun: false, previousStrideM: null };
export const HEIGHT_STRIDE_M = 0.7055;

/** Returns a fix `eastM` and `northM` from the origin, which is on the equator. */
export function createFix(elapsedSec: number, eastM: number, northM = 0, accuracyM = 5) {
  return {
    timestampMs: START_MS + elapsedSec * 1000,
    latitude: northM / METERS_PER_DEGREE,
    longitude: eastM / METERS_PER_DEGREE,
    accuracyM,
  };
}

export interface Leg {
  durationSec: number;
  speedMps?: number;
  /** Null for no steps, as in a wheelchair. */
  strideM?: number | null;
  turnDegreesPerSec?: number;
  /** The largest position error on each axis. */
  noiseM?: number;
  accuracyM?: number;
  hasSignal?: boolean;
  hasLiveSteps?: boolean;
}

/** Drives a meter at 1 Hz and stores its inputs, as the recorder does. */
export class SyntheticWalk {
  meter: WalkMeter;
  readonly record = {
    fixes: [] as RouteFix[],
    activeIntervals: [] as ActiveInterval[],
    stepIntervals: [] as StepInterval[],
  };
  readonly readings: LiveReading[] = [];
  elapsedSec = 0;
  private eastM = 0;
  private northM = 0;
  private headingRadians = 0;
  private isActive = false;
  private noiseIndex = 0;
  private readonly noise = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), {
    seed: 1,
    numRuns: 997,
  });

  constructor(readonly profile = PROFILE) {
    this.meter = new WalkMeter(profile);
    this.startInterval(true);
  }

  get nowMs() {
    return START_MS + this.elapsedSec * 1000;
  }

  startInterval(isMapOn: boolean) {
    this.isActive = true;
    this.meter.startInterval(this.nowMs, isMapOn);
    this.record.activeIntervals.push({ startMs: this.nowMs, endMs: this.nowMs, isMapOn });
    return this;
  }

  pause() {
    this.isActive = false;
    this.meter.endInterval(this.nowMs);
    return this;
  }

  turn(degrees: number) {
    this.headingRadians += (degrees * Math.PI) / 180;
    return this;
  }

  /** Delivers a fix that is `offsetM` north of the true position. */
  deliverFix(offsetM = 0, { noiseM = 0, accuracyM = 5 } = {}) {
    const eastM = this.eastM + this.drawNoise() * noiseM;
    const northM = this.northM + offsetM + this.drawNoise() * noiseM;
    const routeFix = this.meter.addFix(createFix(this.elapsedSec, eastM, northM, accuracyM));
    if (routeFix) this.record.fixes.push(routeFix);
    return this;
  }

  travel(leg: Leg) {
    const { speedMps = 1.25, strideM = 0.75, hasSignal = true, hasLiveSteps = true } = leg;
    if (hasSignal) this.deliverFix(0, leg);
    for (let second = 0; second < leg.durationSec; second += 1) {
      this.elapsedSec += 1;
      this.turn(leg.turnDegreesPerSec ?? 0);
      this.eastM += speedMps * Math.cos(this.headingRadians);
      this.northM += speedMps * Math.sin(this.headingRadians);
      if (hasSignal) this.deliverFix(0, leg);
      if (hasLiveSteps) this.deliverSteps(strideM === null ? 0 : speedMps / strideM);
      if (this.isActive) this.record.activeIntervals.at(-1)!.endMs = this.nowMs;
      if (this.elapsedSec % 5 === 0) this.readings.push(this.takeReading());
    }
    return this;
  }

  /** Stores `totalSteps` over the whole walk in one-minute totals, as the step history has them. */
  fillStepHistory(totalSteps: number) {
    for (let startMs = START_MS; startMs < this.nowMs; startMs += 60_000) {
      const endMs = Math.min(this.nowMs, startMs + 60_000);
      const steps = (totalSteps * (endMs - startMs)) / (this.nowMs - START_MS);
      this.record.stepIntervals.push({ startMs, endMs, steps });
    }
    return this;
  }

  restore(minDistanceM = 0) {
    const state = { isRecording: this.isActive, minDistanceM };
    this.meter = WalkMeter.restore(this.record, this.profile, state);
    return this;
  }

  takeReading() {
    return this.meter.takeReading(this.nowMs);
  }

  finish() {
    return measureWalk(this.record, this.profile);
  }

  listSectionIndexes() {
    return [...new Set(this.record.fixes.map((fix) => fix.sectionIndex))];
  }

  private deliverSteps(steps: number) {
    const interval = { startMs: this.nowMs - 1000, endMs: this.nowMs, steps };
    this.meter.addSteps(interval);
    this.record.stepIntervals.push(interval);
  }

  private drawNoise() {
    this.noiseIndex = (this.noiseIndex + 1) % this.noise.length;
    return this.noise[this.noiseIndex]! / 1000;
  }
}
