import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { planDays } from './plans';

export const walks = sqliteTable(
  'walks',
  {
    id: text().primaryKey(),
    startedAtMs: integer().notNull(),
    /** For an unfinished walk, the time of the last save. */
    endedAtMs: integer().notNull(),
    type: text({ enum: ['walk', 'run', 'hike', 'session'] }).notNull(),
    planDayId: text().references(() => planDays.id, { onDelete: 'set null' }),
    distanceM: real().notNull(),
    /** Active time only. */
    durationSec: integer().notNull(),
    steps: integer().notNull(),
    kcal: real().notNull(),
    skippedSegmentIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    status: text({ enum: ['recording', 'paused', 'finished'] }).notNull(),
  },
  (table) => [
    index('walks_status_started').on(table.status, table.startedAtMs),
    index('walks_plan_day').on(table.planDayId),
  ],
);

export const routePoints = sqliteTable(
  'route_points',
  {
    walkId: text()
      .notNull()
      .references(() => walks.id, { onDelete: 'cascade' }),
    timestampMs: integer().notNull(),
    sectionIndex: integer().notNull(),
    latitude: real().notNull(),
    longitude: real().notNull(),
    accuracyM: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.walkId, table.timestampMs] })],
);
