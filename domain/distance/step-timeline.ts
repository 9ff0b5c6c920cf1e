import type { TimeRange } from '../time';
import type { StepInterval } from './types';

/** With less coverage than this, extrapolating the known steps to the whole range is a guess. */
const MIN_COVERAGE = 0.8;

export interface StepCount {
  steps: number;
  /** The time for which steps are known. */
  knownMs: number;
}

interface Entry extends StepInterval {
  /** The totals of all earlier entries. */
  before: StepCount;
}

/** Answers "how many steps in this range", spreading each interval's steps evenly over it. */
export class StepTimeline {
  private readonly entries: Entry[] = [];

  constructor(intervals: readonly StepInterval[] = []) {
    const sorted = [...intervals].sort((a, b) => a.startMs - b.startMs || a.endMs - b.endMs);
    for (const interval of sorted) this.addInterval(interval);
  }

  /** Appends the part of `interval` that is later than all earlier ones, so no time counts twice. */
  addInterval(interval: StepInterval): void {
    const { endMs } = interval;
    const startMs = Math.max(interval.startMs, this.entries.at(-1)?.endMs ?? -Infinity);
    if (endMs <= startMs) return;
    const steps = interval.steps * ((endMs - startMs) / (endMs - interval.startMs));
    this.entries.push({ startMs, endMs, steps, before: this.countUntil(startMs) });
  }

  /** Returns the steps that are known in `range`. */
  countSteps({ startMs, endMs }: TimeRange): StepCount {
    const atStart = this.countUntil(startMs);
    const atEnd = this.countUntil(Math.max(startMs, endMs));
    return { steps: atEnd.steps - atStart.steps, knownMs: atEnd.knownMs - atStart.knownMs };
  }

  /** Returns the steps of the whole `range`, or null if too much of it is unknown. */
  estimateSteps(range: TimeRange): number | null {
    const { steps, knownMs } = this.countSteps(range);
    const coverage = knownMs / (range.endMs - range.startMs);
    return coverage >= MIN_COVERAGE ? steps / coverage : null;
  }

  private countUntil(timestampMs: number): StepCount {
    const entry = this.findLastEntryBefore(timestampMs);
    if (!entry) return { steps: 0, knownMs: 0 };
    const elapsedMs = Math.min(timestampMs, entry.endMs) - entry.startMs;
    return {
      steps: entry.before.steps + entry.steps * (elapsedMs / (entry.endMs - entry.startMs)),
      knownMs: entry.before.knownMs + elapsedMs,
    };
  }

  /** Binary search for the last entry that starts before `timestampMs`. */
  private findLastEntryBefore(timestampMs: number): Entry | undefined {
    let lowIndex = 0;
    let highIndex = this.entries.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if ((this.entries[middleIndex] as Entry).startMs < timestampMs) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return this.entries[lowIndex - 1];
  }
}
