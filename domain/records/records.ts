import type { DateKey } from '../time';

/** An inclusive range of dates. */
interface DateSpan {
  firstDate: DateKey;
  lastDate: DateKey;
}

export interface LifetimeTotals {
  steps: number;
  distanceM: number;
  goalDayCount: number;
  /** The first date with steps or distance. */
  firstDate: DateKey;
}

/** Each record is null until something qualifies. In a tie, the earliest holds the record. */
export interface PersonalBests {
  longestStreak: (DateSpan & { dayCount: number }) | null;
  bestDay: { date: DateKey; steps: number } | null;
  bestWeek: (DateSpan & { steps: number }) | null;
  longestWalk: { id: string; startedAtMs: number; distanceM: number } | null;
}
