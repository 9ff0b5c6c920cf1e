import { SECOND_MS } from '@/domain/time';

import { moveCoordinate, START_COORDINATE } from './move-coordinate';
import type { SimulatedPhone } from './simulated-phone';

export interface WalkLeg {
  durationSec: number;
  speedMps?: number;
  stepsPerMinute?: number;
  /** 0 walks straight on. By default the route bends, as around a park. */
  turnDegreesPerSec?: number;
  hasSignal?: boolean;
}

/** Moves the simulated phone, producing one fix and one step event a second. */
export class SimulatedWalker {
  private position = START_COORDINATE;
  private headingDegrees = 20;
  private elapsedSec = 0;
  private stepFraction = 0;

  /** `advanceTime` moves the clock: tests pass Jest's timers, and the browser jumps its offset. */
  constructor(
    private readonly phone: SimulatedPhone,
    private readonly advanceTime: (durationMs: number) => Promise<void> = async (durationMs) =>
      phone.clock.advance(durationMs),
  ) {}

  async walk(leg: WalkLeg): Promise<void> {
    const { durationSec, speedMps = 1.4, stepsPerMinute = 114, hasSignal = true } = leg;
    for (let second = 0; second < durationSec; second += 1) {
      await this.advanceTime(SECOND_MS);
      this.move(speedMps, leg.turnDegreesPerSec ?? 0.25 + 0.7 * Math.sin(this.elapsedSec / 45));
      this.takeSteps(stepsPerMinute / 60);
      if (!hasSignal) continue;
      const fix = { ...this.position, timestampMs: this.phone.clock.now(), accuracyM: 5 };
      await this.phone.locationTracker.deliverFixes([fix]);
    }
  }

  private move(distanceM: number, turnDegrees: number): void {
    this.elapsedSec += 1;
    this.headingDegrees += turnDegrees;
    this.position = moveCoordinate(this.position, distanceM, this.headingDegrees);
  }

  private takeSteps(fractionalStepCount: number): void {
    this.stepFraction += fractionalStepCount;
    const stepCount = Math.floor(this.stepFraction);
    this.stepFraction -= stepCount;
    if (stepCount > 0) this.phone.stepSensor.addSteps(stepCount);
  }
}
