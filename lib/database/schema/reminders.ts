import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { REMINDER_KINDS } from '@/domain/reminders/reminder';

export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  kind: text({ enum: REMINDER_KINDS }).notNull().unique(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  /** HH:MM. For a reminder with an interval, the start of waking hours. */
  time: text().notNull(),
  /** HH:MM. The end of waking hours, for a reminder with an interval. */
  endTime: text(),
  intervalMin: integer(),
  /** 0 is Sunday. */
  weekday: integer(),
});
