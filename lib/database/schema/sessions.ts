import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { segments } from './plans';
import { walks } from './walks';

/** One row for each use of Skip segment. With the active time, they give a session's position. */
export const segmentSkips = sqliteTable(
  'segment_skips',
  {
    walkId: text()
      .notNull()
      .references(() => walks.id, { onDelete: 'cascade' }),
    segmentId: text()
      .notNull()
      .references(() => segments.id, { onDelete: 'cascade' }),
    /** The walk's active time at the skip. */
    activeSec: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.walkId, table.segmentId] })],
);
