import { computeSum } from '@/domain/arrays';
import type { RouteFix, StepInterval, WalkRecord } from '@/domain/distance/types';
import { SECOND_MS } from '@/domain/time';

import { moveCoordinate, START_COORDINATE } from '../simulated/move-coordinate';

/** Bends that repeat this many times in a lap cancel out, so that the route ends near its start. */
const BEND_COUNTS = [2, 4, 7, 13];
const BEND_DEGREES = 28;

export interface SampleLeg {
  durationSec: number;
  speedMps: number;
  stepsPerMinute: number;
}

interface SampleWalk {
  startMs: number;
  legs: readonly SampleLeg[];
  fixIntervalSec: number;
  random(): number;
}

/** Returns an uninterrupted walk of `legs` around an irregular loop. */
export function buildSampleWalkRecord(walk: SampleWalk): WalkRecord {
  const { startMs, legs, fixIntervalSec } = walk;
  const getHeading = createLoop(walk.random);
  const lengthM = computeSum(legs.map((leg) => leg.durationSec * leg.speedMps));
  let fix: RouteFix = { ...START_COORDINATE, timestampMs: startMs, accuracyM: 5, sectionIndex: 0 };
  let distanceM = 0;
  const fixes = [fix];
  const stepIntervals: StepInterval[] = [];
  for (const { durationSec, speedMps, stepsPerMinute } of legs) {
    for (const minuteSec of splitDuration(durationSec, 60)) {
      const endMs = fix.timestampMs + minuteSec * SECOND_MS;
      const steps = Math.round((stepsPerMinute * minuteSec) / 60);
      stepIntervals.push({ startMs: fix.timestampMs, endMs, steps });
      for (const intervalSec of splitDuration(minuteSec, fixIntervalSec)) {
        distanceM += intervalSec * speedMps;
        const position = moveCoordinate(
          fix,
          intervalSec * speedMps,
          getHeading(distanceM / lengthM),
        );
        fix = { ...fix, ...position, timestampMs: fix.timestampMs + intervalSec * SECOND_MS };
        fixes.push(fix);
      }
    }
  }
  const activeIntervals = [{ startMs, endMs: fix.timestampMs, isMapOn: true }];
  return { activeIntervals, fixes, stepIntervals };
}

/** Splits `durationSec` into parts of `partSec`. The last one can be shorter. */
function splitDuration(durationSec: number, partSec: number): number[] {
  return Array.from({ length: Math.ceil(durationSec / partSec) }, (_, index) =>
    Math.min(partSec, durationSec - index * partSec),
  );
}

/** Returns a function from the progress of a lap, 0 to 1, to the heading in degrees. */
function createLoop(random: () => number): (progress: number) => number {
  const bends = BEND_COUNTS.map((count) => ({ count, phase: random() }));
  const startDegrees = 360 * random();
  return (progress) => {
    const offsets = bends.map(({ count, phase }) =>
      Math.sin(2 * Math.PI * (count * progress + phase)),
    );
    return startDegrees + 360 * progress + BEND_DEGREES * computeSum(offsets);
  };
}
