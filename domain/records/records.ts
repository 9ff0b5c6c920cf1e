import type { DateKey } from '../time';

export interface LifetimeTotals {
  steps: number;
  distanceM: number;
  goalDayCount: number;
  /** The first date with steps or distance. */
  firstDate: DateKey;
}

/** Each record is null until something qualifies. In a tie, the earliest holds the record. */
export interface PersonalBests {
  longestStreak: { firstDate: DateKey; dayCount: number } | null;
  bestDay: { date: DateKey; steps: number } | null;
  bestWeek: { firstDate: DateKey; steps: number } | null;
  longestWalk: { id: string; startedAtMs: number; distanceM: number } | null;
}
