import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** One row. Erasing, backing up and restoring all leave it alone. */
export const entitlements = sqliteTable('entitlements', {
  id: integer().primaryKey(),
  premium: integer({ mode: 'boolean' }).notNull(),
  premiumExpiresAtMs: integer(),
  planCredits: integer().notNull(),
  adsEnabled: integer({ mode: 'boolean' }).notNull(),
});
