import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const weightEntries = sqliteTable('weight_entries', {
  id: text().primaryKey(),
  date: text().notNull().unique(),
  kg: real().notNull(),
  bmi: real().notNull(),
});
