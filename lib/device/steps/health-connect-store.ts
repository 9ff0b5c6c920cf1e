import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { TimeRange } from '@/domain/time';

import type { KeyValueStorage } from '../system';
import { countBuckets } from './count-buckets';
import type { HealthStore } from './step-sources';

const READ_STEPS = { accessType: 'read', recordType: 'Steps' } as const;
/** Health Connect does not tell a refusal from a request that was never made. */
const REQUESTED_KEY = 'health-connect-requested';

function includesReadSteps(permissions: { accessType: string; recordType: string }[]): boolean {
  return permissions.some(
    ({ accessType, recordType }) =>
      accessType === READ_STEPS.accessType && recordType === READ_STEPS.recordType,
  );
}

export function createHealthConnectStore(storage: KeyValueStorage): HealthStore {
  let isInitialized = false;

  /** Returns false while Health Connect is not installed or needs an update. */
  async function initializeClient(): Promise<boolean> {
    isInitialized ||=
      (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
    return isInitialized;
  }

  // Only this aggregate both merges phone and watch and takes UTC bounds. The library's grouped
  // aggregates convert their bounds to the current time zone.
  async function countSteps({ startMs, endMs }: TimeRange): Promise<number> {
    if (!(await initializeClient())) throw new Error('Health Connect is unavailable');
    const result = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: new Date(startMs).toISOString(),
        endTime: new Date(endMs).toISOString(),
      },
    });
    return result.COUNT_TOTAL;
  }

  return {
    async getPermission() {
      if (!(await initializeClient())) return 'unavailable';
      if (includesReadSteps(await getGrantedPermissions())) return 'granted';
      return (await storage.getItem(REQUESTED_KEY)) ? 'denied' : 'unknown';
    },
    async requestPermission() {
      if (!(await initializeClient())) return 'unavailable';
      const permissions = await requestPermission([READ_STEPS]);
      await storage.setItem(REQUESTED_KEY, 'true');
      return includesReadSteps(permissions) ? 'granted' : 'denied';
    },
    getDaySteps: countSteps,
    getStepHistory: (range, bucketMs) => countBuckets(countSteps, range, bucketMs),
    openSettings: async () => openHealthConnectSettings(),
  };
}
