import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  queryStatisticsForQuantity,
  requestAuthorization,
  type StatisticsQueryOptions,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { PermissionState } from '@/domain/profile';
import { MINUTE_MS, type TimeRange } from '@/domain/time';

import type { HealthStore, StepBucket } from './step-sources';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const AUTHORIZATION = { toRead: [STEP_COUNT] } as const;
/** Read access is changed in the Health app, and not on Paceful's page in Settings. */
const HEALTH_APP_URL = 'x-apple-health://';

async function getPermission(): Promise<PermissionState> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  return status === AuthorizationRequestStatus.unnecessary ? 'requested' : 'unknown';
}

async function requestPermission(): Promise<PermissionState> {
  if (isHealthDataAvailable()) await requestAuthorization(AUTHORIZATION);
  return getPermission();
}

/** Rejects before the authorization request, when a query would crash the app. */
async function prepareQuery(range: TimeRange): Promise<StatisticsQueryOptions<'count'>> {
  const permission = await getPermission();
  if (permission !== 'requested') {
    throw new Error(`HealthKit cannot be queried with permission "${permission}"`);
  }
  const date = { startDate: new Date(range.startMs), endDate: new Date(range.endMs) };
  return { unit: 'count', filter: { date } };
}

async function getDaySteps(range: TimeRange): Promise<number> {
  const options = await prepareQuery(range);
  const { sumQuantity } = await queryStatisticsForQuantity(STEP_COUNT, ['cumulativeSum'], options);
  return Math.round(sumQuantity?.quantity ?? 0);
}

async function getStepHistory(range: TimeRange, bucketMs: number): Promise<StepBucket[]> {
  const intervals = await queryStatisticsCollectionForQuantity(
    STEP_COUNT,
    ['cumulativeSum'],
    new Date(range.startMs),
    // The library truncates to whole minutes, which would give a short bucket an interval of 0.
    { minute: Math.ceil(bucketMs / MINUTE_MS) },
    await prepareQuery(range),
  );
  // HealthKit splits a sample among intervals in fractions. Rounding the running sum keeps the total.
  let exactSum = 0;
  return intervals.flatMap(({ startDate, sumQuantity }) => {
    const startMs = startDate?.getTime() ?? -Infinity;
    if (!sumQuantity || startMs < range.startMs || startMs >= range.endMs) return [];
    const steps = Math.round(exactSum + sumQuantity.quantity) - Math.round(exactSum);
    exactSum += sumQuantity.quantity;
    return [{ startMs, endMs: Math.min(startMs + bucketMs, range.endMs), steps }];
  });
}

export function createHealthKitStore(): HealthStore {
  return {
    getPermission,
    requestPermission,
    getDaySteps,
    getStepHistory,
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
