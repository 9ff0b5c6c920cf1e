import type { UnitSystem } from './locale';

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

export const WIDGET_STYLES = ['steps', 'full'] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];

/**
 * `unknown`: not asked yet. `requested`: asked, but HealthKit does not disclose the answer.
 * `unavailable`: the phone lacks the sensor or the health store.
 */
export const PERMISSION_STATES = [
  'granted',
  'denied',
  'unknown',
  'requested',
  'unavailable',
] as const;
export type PermissionState = (typeof PERMISSION_STATES)[number];

export interface DailyGoals {
  stepGoal: number;
  distanceGoalM: number;
  calorieGoal: number;
  waterGoalMl: number;
}

export interface BodyMeasurements {
  heightCm: number;
  weightKg: number;
}

export interface Profile extends DailyGoals, BodyMeasurements {
  id: string;
  units: UnitSystem;
  birthYear: number;
  sex: Sex;
  trackingPaused: boolean;
  widgetStyle: WidgetStyle;
  motionPermission: PermissionState;
  healthPermission: PermissionState;
  notificationPermission: PermissionState;
}
