import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { UNIT_SYSTEMS } from '@/domain/locale';
import { PERMISSION_STATES, SEXES, WIDGET_STYLES } from '@/domain/profile';

/** One row, created by onboarding. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  units: text({ enum: UNIT_SYSTEMS }).notNull(),
  heightCm: real().notNull(),
  weightKg: real().notNull(),
  birthYear: integer().notNull(),
  sex: text({ enum: SEXES }).notNull(),
  stepGoal: integer().notNull(),
  waterGoalMl: real().notNull(),
  distanceGoalM: real().notNull(),
  calorieGoal: integer().notNull(),
  trackingPaused: integer({ mode: 'boolean' }).notNull(),
  widgetStyle: text({ enum: WIDGET_STYLES }).notNull(),
  motionPermission: text({ enum: PERMISSION_STATES }).notNull(),
  healthPermission: text({ enum: PERMISSION_STATES }).notNull(),
  notificationPermission: text({ enum: PERMISSION_STATES }).notNull(),
});
