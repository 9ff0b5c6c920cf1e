import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Erasing, backing up and restoring all leave the tables of this file alone.

/** At most one row: the end of the subscription, as the store last reported it. */
export const entitlements = sqliteTable('entitlements', {
  id: integer().primaryKey(),
  premiumExpiresAtMs: integer(),
});

/** One row per credit ever granted. A spent row stays, so that its id cannot grant again. */
export const planCredits = sqliteTable(
  'plan_credits',
  {
    /** The store's transaction id for a purchase, a random id for a video. */
    id: text().primaryKey(),
    source: text({ enum: ['video', 'purchase'] }).notNull(),
    grantedAtMs: integer().notNull(),
    spentAtMs: integer(),
  },
  (table) => [index('plan_credits_spent_granted').on(table.spentAtMs, table.grantedAtMs)],
);
