import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per calendar date, with the goals and body measurements that applied on that date. */
export const dailyActivity = sqliteTable('daily_activity', {
  date: text().primaryKey(),
  startMs: integer().notNull(),
  endMs: integer().notNull(),
  sensorSteps: integer().notNull(),
  healthSteps: integer().notNull(),
  /** The higher of `sensorSteps` and `healthSteps`. */
  steps: integer().notNull(),
  distanceM: real().notNull(),
  kcal: real().notNull(),
  activeMin: integer().notNull(),
  source: text({ enum: ['sensor', 'health', 'merged'] }).notNull(),
  goalCelebrated: integer({ mode: 'boolean' }).notNull(),
  stepGoal: integer().notNull(),
  distanceGoalM: real().notNull(),
  calorieGoal: integer().notNull(),
  waterGoalMl: real().notNull(),
  heightCm: real().notNull(),
  weightKg: real().notNull(),
});

/** The steps of each hour, counted from the start of its day. Hours without steps have no row. */
export const hourlySteps = sqliteTable(
  'hourly_steps',
  {
    startMs: integer().primaryKey(),
    date: text()
      .notNull()
      .references(() => dailyActivity.date, { onDelete: 'cascade' }),
    sensorSteps: integer().notNull(),
    healthSteps: integer().notNull(),
  },
  (table) => [index('hourly_steps_date').on(table.date)],
);
