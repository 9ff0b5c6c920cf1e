import type { PermissionState } from '../profile';

/** `requested` counts: HealthKit answers a refused read with no data instead of an error. */
export function isAccessAllowed(permission: PermissionState): boolean {
  return permission === 'granted' || permission === 'requested';
}
