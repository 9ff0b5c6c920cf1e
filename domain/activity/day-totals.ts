import { estimateStrideM } from '../distance/stride';
import type { BodyMeasurements } from '../profile';
import type { Day, DayTotals, WalkTotals } from './day';

const KCAL_PER_STEP = 0.04;
const REFERENCE_WEIGHT_KG = 70;
const STEPS_PER_ACTIVE_MINUTE = 100;
const NO_WALKS: WalkTotals = { steps: 0, distanceM: 0, kcal: 0, durationSec: 0 };

/** Returns the totals of `walks` plus an estimate for the part of `steps` outside them. */
export function computeDayTotals(
  steps: number,
  body: BodyMeasurements,
  walks: WalkTotals = NO_WALKS,
): DayTotals {
  const passiveSteps = Math.max(0, steps - walks.steps);
  return {
    steps,
    distanceM: walks.distanceM + passiveSteps * estimateStrideM(body.heightCm),
    kcal: walks.kcal + passiveSteps * KCAL_PER_STEP * (body.weightKg / REFERENCE_WEIGHT_KG),
    activeMin: Math.round(walks.durationSec / 60 + passiveSteps / STEPS_PER_ACTIVE_MINUTE),
  };
}

function getSource({ sensorSteps, healthSteps }: Day): Day['source'] {
  if (healthSteps === 0) return 'sensor';
  return sensorSteps === 0 ? 'health' : 'merged';
}

/** Returns `day` with totals derived from the higher of its two step counts. */
export function applyDayTotals(day: Day, walks: WalkTotals): Day {
  const steps = Math.max(day.sensorSteps, day.healthSteps);
  return { ...day, ...computeDayTotals(steps, day, walks), source: getSource(day) };
}
