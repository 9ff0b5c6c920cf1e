import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import {
  PLAN_DAY_STATUSES,
  PLAN_GOALS,
  PLAN_STATUSES,
  type PlanLevel,
  SEGMENT_KINDS,
  UNLOCK_SOURCES,
} from '@/domain/plans/plan';

/** One row, holding the random id that identifies this install to the plan server. */
export const installations = sqliteTable('installations', {
  id: text().primaryKey(),
});

export const plans = sqliteTable(
  'plans',
  {
    id: text().primaryKey(),
    createdAtMs: integer().notNull(),
    goal: text({ enum: PLAN_GOALS }).notNull(),
    level: integer().$type<PlanLevel>().notNull(),
    weekIndex: integer().notNull(),
    unlockedBy: text({ enum: UNLOCK_SOURCES }).notNull(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    previousDoneDayCount: integer(),
    completionCelebrated: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [uniqueIndex('plans_week_index').on(table.weekIndex)],
);

export const planDays = sqliteTable(
  'plan_days',
  {
    id: text().primaryKey(),
    planId: text()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    dayNumber: integer().notNull(),
    theme: text().notNull(),
    status: text({ enum: PLAN_DAY_STATUSES }).notNull(),
    /** The session that set `status`. `walks.planDayId` holds the foreign key of this link. */
    walkId: text(),
  },
  (table) => [uniqueIndex('plan_days_plan_day').on(table.planId, table.dayNumber)],
);

export const segments = sqliteTable(
  'segments',
  {
    id: text().primaryKey(),
    planDayId: text()
      .notNull()
      .references(() => planDays.id, { onDelete: 'cascade' }),
    kind: text({ enum: SEGMENT_KINDS }).notNull(),
    order: integer().notNull(),
    durationSec: integer().notNull(),
    targetPaceSecPerKm: integer().notNull(),
    cue: text().notNull(),
  },
  (table) => [index('segments_plan_day').on(table.planDayId)],
);
