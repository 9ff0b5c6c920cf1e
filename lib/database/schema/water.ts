import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const waterEntries = sqliteTable(
  'water_entries',
  {
    id: text().primaryKey(),
    atMs: integer().notNull(),
    /** The local date when the entry was made, so that travel never moves it to another day. */
    date: text().notNull(),
    /** Fractional, so that amounts typed in fluid ounces add up exactly. */
    ml: real().notNull(),
  },
  (table) => [index('water_entries_date').on(table.date, table.atMs)],
);
