import { buildPlan } from '@/domain/plans/build-plan';
import type { GeneratedDay } from '@/domain/plans/generated-plan';
import type { Plan, PlanDayStatus } from '@/domain/plans/plan';
import { derivePlanStatus } from '@/domain/plans/progress';
import { HOUR_MS } from '@/domain/time';
import type { Session } from '@/lib/database/database';
import { insertPlan } from '@/lib/database/repositories/plans';

import type { SampleOptions } from './sample-options';

const DAY_MS = 24 * HOUR_MS;
const CURRENT_PLAN_AGE_DAYS = 3;
/** The server's figures for the first week of `fitness` at level 3. */
const FIRST_WEEK_MINUTES = 135;
const PACES_SEC_PER_KM = { easy: 830, steady: 710, brisk: 640 };
const MAIN_CUES = {
  easy: 'No hurry today. Stroll and let your legs feel light.',
  steady: 'Stand tall and let your arms set the rhythm.',
  brisk: 'Pick it up. Short, quick steps all the way to each corner.',
};
/** Each day has one theme for even weeks and one for odd weeks. */
const SAMPLE_DAYS = [
  { weekShare: 0.16, effort: 'brisk', themes: ['Rolling start', 'Quick feet'] },
  { weekShare: 0.16, effort: 'steady', themes: ['Steady horizon', 'Find your rhythm'] },
  { weekShare: 0.08, effort: 'easy', themes: ['Easy reset', 'Look around'] },
  { weekShare: 0.16, effort: 'brisk', themes: ['Brisk blocks', 'Up tempo'] },
  { weekShare: 0.16, effort: 'steady', themes: ['Tall posture', 'Cruise control'] },
  { weekShare: 0.2, effort: 'steady', themes: ['The long way home', 'Out and back'] },
  { weekShare: 0.08, effort: 'easy', themes: ['Gentle stroll', 'Just a wander'] },
] as const;
const CURRENT_WEEK_STATUSES: PlanDayStatus[] = ['done', 'done', 'skipped'];
const PAST_WEEK_STATUSES: PlanDayStatus[] = [
  'done',
  'done',
  'done',
  'done',
  'skipped',
  'done',
  'done',
];

/** Returns a server reply in which main sets have grown by 10% a week, up to 300 minutes. */
export function buildSampleDays(weekIndex: number): GeneratedDay[] {
  const weeklySec = Math.min(FIRST_WEEK_MINUTES * 1.1 ** (weekIndex - 1), 300) * 60;
  const easySegment = { durationSec: 300, targetPaceSecPerKm: PACES_SEC_PER_KM.easy };
  return SAMPLE_DAYS.map(({ weekShare, effort, themes }, index) => ({
    dayNumber: index + 1,
    theme: themes[weekIndex % 2 === 0 ? 0 : 1],
    segments: [
      { kind: 'warmup', ...easySegment, cue: 'Start gently and loosen your shoulders.' },
      {
        kind: 'main',
        durationSec: Math.round(weeklySec * weekShare),
        targetPaceSecPerKm: PACES_SEC_PER_KM[effort],
        cue: MAIN_CUES[effort],
      },
      { kind: 'cooldown', ...easySegment, cue: 'Slow down and let your breathing settle.' },
    ],
  }));
}

interface SamplePlanOptions extends Partial<Plan> {
  /** The statuses of the first days; the remaining days are pending. */
  dayStatuses?: PlanDayStatus[];
}

/** Returns a `fitness` plan at level 3 with deterministic ids. `weekIndex` defaults to 1. */
export function buildSamplePlan({
  weekIndex = 1,
  dayStatuses = [],
  ...overrides
}: SamplePlanOptions = {}): Plan {
  let idCount = 0;
  const plan = buildPlan(
    {
      choice: { goal: 'fitness', level: 3 },
      generatedDays: buildSampleDays(weekIndex),
      previousPlan: null,
      unlockedBy: weekIndex === 1 ? 'free' : 'video',
      createdAtMs: Date.parse('2027-01-04T08:00:00Z'),
    },
    () => `sample-week-${weekIndex}-${idCount++}`,
  );
  const days = plan.days.map((day, index) => ({ ...day, status: dayStatuses[index] ?? 'pending' }));
  return { ...plan, weekIndex, days, status: derivePlanStatus(days, true), ...overrides };
}

/** Returns a plan that is part-way through, after a completed plan for each earlier week. */
export function buildSamplePlans(nowMs: number, weekCount: number): Plan[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const weeksAgo = weekCount - 1 - index;
    return buildSamplePlan({
      weekIndex: index + 1,
      dayStatuses: weeksAgo === 0 ? CURRENT_WEEK_STATUSES : PAST_WEEK_STATUSES,
      createdAtMs: nowMs - (CURRENT_PLAN_AGE_DAYS + 7 * weeksAgo) * DAY_MS,
      previousDoneDayCount: index === 0 ? null : 6,
      completionCelebrated: weeksAgo > 0,
    });
  });
}

/** Adds a plan for each week of `dayCount`, without session walks. */
export async function insertSamplePlans(
  session: Session,
  { nowMs, dayCount }: SampleOptions,
): Promise<void> {
  for (const plan of buildSamplePlans(nowMs, Math.floor(dayCount / 7))) {
    await insertPlan(session, plan);
  }
}
