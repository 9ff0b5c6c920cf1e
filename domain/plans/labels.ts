import type { PlanChoice, PlanDayStatus, PlanGoal, PlanLevel, SegmentKind } from './plan';

export const SEGMENT_LABELS: Record<SegmentKind, string> = {
  warmup: 'Warm-up',
  main: 'Main set',
  cooldown: 'Cool-down',
};

export const GOAL_LABELS: Record<PlanGoal, string> = {
  weight_loss: 'Weight loss',
  fitness: 'Fitness',
  maintenance: 'Maintenance',
};

export const LEVEL_LABELS: Record<PlanLevel, string> = {
  1: 'Just starting',
  2: 'Occasional walker',
  3: 'Regular walker',
  4: 'Active walker',
  5: 'Very active',
};

/** "Week 2 · Fitness · Level 3". */
export function formatPlanLabel(plan: PlanChoice & { weekIndex: number }): string {
  return `Week ${plan.weekIndex} · ${GOAL_LABELS[plan.goal]} · Level ${plan.level}`;
}

export const DAY_STATUS_LABELS: Record<PlanDayStatus, string | null> = {
  pending: null,
  done: 'Done',
  skipped: 'Skipped',
};
