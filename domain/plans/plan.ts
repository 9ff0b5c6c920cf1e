export const PLAN_DAY_COUNT = 7;
export const PLAN_GOALS = ['weight_loss', 'fitness', 'maintenance'] as const;
export const PLAN_LEVELS = [1, 2, 3, 4, 5] as const;
export const PLAN_STATUSES = ['active', 'completed', 'archived'] as const;
export const PLAN_DAY_STATUSES = ['pending', 'done', 'skipped'] as const;
export const UNLOCK_SOURCES = ['free', 'video', 'purchase', 'premium'] as const;
/** In the order in which a session plays them. */
export const SEGMENT_KINDS = ['warmup', 'main', 'cooldown'] as const;

export type PlanGoal = (typeof PLAN_GOALS)[number];
export type PlanLevel = (typeof PLAN_LEVELS)[number];
export type PlanStatus = (typeof PLAN_STATUSES)[number];
export type PlanDayStatus = (typeof PLAN_DAY_STATUSES)[number];
export type UnlockSource = (typeof UNLOCK_SOURCES)[number];
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

export interface Segment {
  id: string;
  planDayId: string;
  kind: SegmentKind;
  /** Zero-based index within the day. */
  order: number;
  durationSec: number;
  targetPaceSecPerKm: number;
  cue: string;
}

export interface PlanDay {
  id: string;
  planId: string;
  dayNumber: number;
  theme: string;
  status: PlanDayStatus;
  /** The session that set `status`; null while the day is pending. */
  walkId: string | null;
  /** Sorted by `order`. */
  segments: Segment[];
}

/** What the user chooses for a new plan. */
export interface PlanChoice {
  goal: PlanGoal;
  level: PlanLevel;
}

export interface Plan extends PlanChoice {
  id: string;
  createdAtMs: number;
  /** Starts at 1. The plan with the highest index is the current one. */
  weekIndex: number;
  unlockedBy: UnlockSource;
  status: PlanStatus;
  /** The previous plan's done days when this plan was requested; null for a first plan. */
  previousDoneDayCount: number | null;
  completionCelebrated: boolean;
  /** Sorted by `dayNumber`. */
  days: PlanDay[];
}

export interface PlanSummary extends Omit<Plan, 'days'> {
  doneDayCount: number;
}
