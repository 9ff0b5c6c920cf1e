/** A local calendar date in the form YYYY-MM-DD. Lexical order is chronological order. */
export type DateKey = string;

/** A half-open interval of Unix time: `startMs` is included and `endMs` is not. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the length of the intersection of two ranges, or 0 when they are disjoint. */
export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}
