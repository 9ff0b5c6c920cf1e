import { computeSum } from '../arrays';
import { HOUR_MS, type TimeRange } from '../time';

/** Steps that belong to the hour and the day of `startMs`. */
export interface StepSample {
  startMs: number;
  steps: number;
}

export function selectSamples(samples: readonly StepSample[], range: TimeRange): StepSample[] {
  return samples.filter(({ startMs }) => startMs >= range.startMs && startMs < range.endMs);
}

export function sumSteps(samples: readonly StepSample[]): number {
  return computeSum(samples.map((sample) => sample.steps));
}

/** Maps the start of each hour of `day`, counted from the day's start, to its steps. */
export function groupStepsByHour(
  samples: readonly StepSample[],
  day: TimeRange,
): Map<number, number> {
  const stepsByHour = new Map<number, number>();
  for (const { startMs, steps } of selectSamples(samples, day)) {
    const hourStartMs = startMs - ((startMs - day.startMs) % HOUR_MS);
    stepsByHour.set(hourStartMs, (stepsByHour.get(hourStartMs) ?? 0) + steps);
  }
  return stepsByHour;
}
