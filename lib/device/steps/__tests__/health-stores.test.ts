import * as HealthKit from '@kingstinct/react-native-healthkit';
import * as HealthConnect from 'react-native-health-connect';

import { HOUR_MS } from '@/domain/time';
import { MemoryStorage } from '@/test/fakes/memory-storage';

import { createHealthConnectStore } from '../health-connect-store';
import { createHealthKitStore } from '../health-kit-store';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  aggregateRecord: jest.fn(),
}));

const DAY = {
  date: '2027-01-10',
  startMs: Date.parse('2027-01-09T16:00Z'),
  endMs: Date.parse('2027-01-10T16:00Z'),
};

beforeEach(() => jest.resetAllMocks());

describe('HealthKit', () => {
  const store = createHealthKitStore();
  const createInterval = (hourIndex, quantity) => ({
    startDate: new Date(DAY.startMs + hourIndex * HOUR_MS),
    sumQuantity: { quantity, unit: 'count' },
  });

  beforeEach(() => {
    HealthKit.isHealthDataAvailable.mockReturnValue(true);
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
  });

  test('a completed prompt is requested, not granted', async () => {
    HealthKit.requestAuthorization.mockResolvedValue(true);
    expect(await store.requestPermission()).toBe('requested');
  });

  test('a device without health data is unavailable', async () => {
    HealthKit.isHealthDataAvailable.mockReturnValue(false);
    expect(await store.requestPermission()).toBe('unavailable');
  });

  test('makes no query before the authorization request', async () => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(1);
    await expect(store.getDaySteps(DAY)).rejects.toThrow('permission "unknown"');
    expect(HealthKit.queryStatisticsForQuantity).not.toHaveBeenCalled();
  });

  test('sums the steps between the stored bounds', async () => {
    HealthKit.queryStatisticsForQuantity.mockResolvedValue(createInterval(0, 5999.6));
    expect(await store.getDaySteps(DAY)).toBe(6000);
    expect(HealthKit.queryStatisticsForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierStepCount',
      ['cumulativeSum'],
      {
        unit: 'count',
        filter: { date: { startDate: new Date(DAY.startMs), endDate: new Date(DAY.endMs) } },
      },
    );
  });

  test('no data is zero steps', async () => {
    HealthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
    expect(await store.getDaySteps(DAY)).toBe(0);
  });

  test('a locked phone rejects', async () => {
    const error = new Error('Protected health data is inaccessible');
    HealthKit.queryStatisticsForQuantity.mockRejectedValue(error);
    await expect(store.getDaySteps(DAY)).rejects.toBe(error);
  });

  test('fractional intervals become whole steps with the same sum', async () => {
    const intervals = [8, 9, 12].map((hourIndex) => createInterval(hourIndex, 10.4));
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue(intervals);
    const buckets = await store.getStepHistory(DAY, HOUR_MS);
    expect(buckets.map(({ startMs, steps }) => [(startMs - DAY.startMs) / HOUR_MS, steps])).toEqual(
      [
        [8, 10],
        [9, 11],
        [12, 10],
      ],
    );
  });

  test.each([
    [40, 1],
    [90_000, 2],
  ])('a bucket of %i ms is queried as %i whole minutes', async (bucketMs, minute) => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
    await store.getStepHistory({ startMs: DAY.startMs, endMs: DAY.startMs + bucketMs }, bucketMs);
    const [, , , interval] = HealthKit.queryStatisticsCollectionForQuantity.mock.lastCall;
    expect(interval).toEqual({ minute });
  });

  test('drops the share of a sample that lies outside the range', async () => {
    const intervals = [-1, 0, 24].map((hourIndex) => createInterval(hourIndex, 30));
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue(intervals);
    expect(await store.getStepHistory(DAY, HOUR_MS)).toHaveLength(1);
  });
});

describe('Health Connect', () => {
  const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
  let storage;
  let store;

  beforeEach(() => {
    HealthConnect.getSdkStatus.mockResolvedValue(3);
    HealthConnect.initialize.mockResolvedValue(true);
    HealthConnect.getGrantedPermissions.mockResolvedValue([]);
    storage = new MemoryStorage();
    store = createHealthConnectStore(storage);
  });

  test.each([1, 2])('SDK status %i is unavailable, without initializing', async (status) => {
    HealthConnect.getSdkStatus.mockResolvedValue(status);
    expect(await store.getPermission()).toBe('unavailable');
    expect(HealthConnect.initialize).not.toHaveBeenCalled();
  });

  test('becomes available once it is installed', async () => {
    HealthConnect.getSdkStatus.mockResolvedValueOnce(2);
    await store.getPermission();
    expect(await store.getPermission()).toBe('unknown');
  });

  test('a request that resolves the permission is granted', async () => {
    HealthConnect.requestPermission.mockResolvedValue([READ_STEPS]);
    expect(await store.requestPermission()).toBe('granted');
  });

  test('a request that resolves an empty list stays denied after a relaunch', async () => {
    HealthConnect.requestPermission.mockResolvedValue([]);
    expect(await store.requestPermission()).toBe('denied');
    expect(await createHealthConnectStore(storage).getPermission()).toBe('denied');
  });

  test('aggregates every origin between the stored bounds', async () => {
    HealthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 6000, dataOrigins: [] });
    expect(await store.getDaySteps(DAY)).toBe(6000);
    expect(HealthConnect.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-09T16:00:00.000Z',
        endTime: '2027-01-10T16:00:00.000Z',
      },
    });
  });

  test('the hours of a day with steps in each cost 24 reads', async () => {
    HealthConnect.aggregateRecord.mockImplementation(async ({ timeRangeFilter: filter }) => ({
      COUNT_TOTAL: (Date.parse(filter.endTime) - Date.parse(filter.startTime)) / HOUR_MS,
    }));
    expect(await store.getStepHistory(DAY, HOUR_MS)).toHaveLength(24);
    expect(HealthConnect.aggregateRecord).toHaveBeenCalledTimes(24);
  });

  test('an exceeded quota rejects', async () => {
    HealthConnect.aggregateRecord.mockRejectedValue(new Error('API call quota exceeded'));
    await expect(store.getDaySteps(DAY)).rejects.toThrow('quota');
  });
});
