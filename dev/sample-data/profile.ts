import type { Profile } from '@/domain/profile';

export const SAMPLE_PROFILE: Profile = {
  id: 'sample-profile',
  units: 'metric',
  heightCm: 170,
  weightKg: 70,
  birthYear: 1990,
  sex: 'female',
  stepGoal: 8000,
  waterGoalMl: 2000,
  distanceGoalM: 5600,
  calorieGoal: 320,
  trackingPaused: false,
  widgetStyle: 'full',
  motionPermission: 'granted',
  healthPermission: 'granted',
  notificationPermission: 'granted',
};
