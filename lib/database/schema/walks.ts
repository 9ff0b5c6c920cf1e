import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RouteSections } from '@/domain/distance/display-route';
import { STEP_SOURCES } from '@/domain/walks/step-log';
import { WALK_TYPES } from '@/domain/walks/walk-types';

import { planDays } from './plans';

/**
 * The end time, totals and thumbnail are written at Finish. Until then the progress is in the
 * three tables below, so that recording does not invalidate the queries of this one.
 */
export const walks = sqliteTable(
  'walks',
  {
    id: text().primaryKey(),
    startedAtMs: integer().notNull(),
    endedAtMs: integer().notNull(),
    type: text({ enum: WALK_TYPES }).notNull(),
    planDayId: text().references(() => planDays.id, { onDelete: 'set null' }),
    distanceM: real().notNull(),
    /** Active time only. */
    durationSec: integer().notNull(),
    steps: integer().notNull(),
    kcal: real().notNull(),
    skippedSegmentIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    status: text({ enum: ['recording', 'paused', 'finished'] }).notNull(),
    /** At most 50 points. Empty for a walk without a route. */
    thumbnailRoute: text({ mode: 'json' }).$type<RouteSections>().notNull().default([]),
    isMapOn: integer({ mode: 'boolean' }).notNull().default(true),
    /** The body measurements at the start, with which the walk is always measured. */
    heightCm: real().notNull(),
    weightKg: real().notNull(),
    /** The stride that earlier walks had shown at the start. */
    previousStrideM: real(),
    /** The stride that this walk's GPS showed. */
    learnedStrideM: real(),
    /** True while the step history may still add steps to a finished walk. */
    hasPendingSteps: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('walks_status_started').on(table.status, table.startedAtMs),
    // The totals let the search for a personal best skip the rows, which thumbnails make large.
    index('walks_status_type_started').on(
      table.status,
      table.type,
      table.startedAtMs,
      table.distanceM,
      table.durationSec,
    ),
    index('walks_plan_day').on(table.planDayId),
    index('walks_pending_steps').on(table.hasPendingSteps),
  ],
);

/** The active periods of a walk. Start, resume, map on and map off each begin one. */
export const walkIntervals = sqliteTable(
  'walk_intervals',
  {
    walkId: text()
      .notNull()
      .references(() => walks.id, { onDelete: 'cascade' }),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    isMapOn: integer({ mode: 'boolean' }).notNull(),
    /** The distance on screen at the last save, below which a recovered walk does not fall. */
    liveDistanceM: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.walkId, table.startMs] })],
);

/** Time that no row covers has unknown steps. */
export const walkSteps = sqliteTable(
  'walk_steps',
  {
    walkId: text()
      .notNull()
      .references(() => walks.id, { onDelete: 'cascade' }),
    source: text({ enum: STEP_SOURCES }).notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    steps: real().notNull(),
  },
  (table) => [primaryKey({ columns: [table.walkId, table.source, table.startMs] })],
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
