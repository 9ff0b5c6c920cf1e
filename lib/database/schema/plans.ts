import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** One row, holding the random id that identifies this install to the plan server. */
export const installations = sqliteTable('installations', {
  id: text().primaryKey(),
});

export const plans = sqliteTable(
  'plans',
  {
    id: text().primaryKey(),
    createdAtMs: integer().notNull(),
    goal: text({ enum: ['weight_loss', 'fitness', 'maintenance'] }).notNull(),
    level: integer().notNull(),
    weekIndex: integer().notNull(),
    unlockedBy: text({ enum: ['free', 'video', 'purchase', 'premium'] }).notNull(),
    status: text({ enum: ['active', 'completed', 'archived'] }).notNull(),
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
    status: text({ enum: ['pending', 'done', 'skipped'] }).notNull(),
    /** The latest finished session. `walks.planDayId` holds the foreign key of this link. */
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
    kind: text({ enum: ['warmup', 'main', 'cooldown'] }).notNull(),
    order: integer().notNull(),
    durationSec: integer().notNull(),
    targetPaceSecPerKm: integer().notNull(),
    cue: text().notNull(),
  },
  (table) => [index('segments_plan_day').on(table.planDayId)],
);
