import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { PhoneLocationTracker } from '../phone-location-tracker';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const LOCATION = { timestamp: 1000.4, coords: { latitude: 51, longitude: -1, accuracy: null } };

let tracker;

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  tracker = new PhoneLocationTracker();
});

function defineExecutor(loadRuntime) {
  tracker.defineTask(loadRuntime);
  return defineTask.mock.calls[0][1];
}

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'unknown'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is access "%s"', async (permission, expectedAccess) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await tracker.getAccess()).toBe(expectedAccess);
});

test('location services that are off take precedence over the permission', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await tracker.getAccess()).toBe('servicesOff');
});

test('a request prompts, then returns the resulting access', async () => {
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  });

  expect(await tracker.requestAccess()).toBe('precise');
});

test('updates run on the defined task, each second, and continue on a locked phone', async () => {
  tracker.defineTask(async () => {});
  await tracker.start();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    defineTask.mock.calls[0][0],
    expect.objectContaining({
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.any(Object),
    }),
  );
});

test.each([
  [true, 1],
  [false, 0],
])('with a registered task %s, stopping makes %d native calls', async (isStarted, callCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isStarted);

  await tracker.stop();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
});

test('a headless task starts the runtime, and ends only after its fixes are stored', async () => {
  const storedFixes = [];
  const runTask = defineExecutor(async () => {
    await Promise.resolve();
    tracker.watchFixes(async (fixes) => {
      await new Promise((resolve) => setTimeout(resolve));
      storedFixes.push(...fixes);
    });
  });

  await runTask({ data: { locations: [LOCATION] }, error: null });

  expect(storedFixes).toEqual([
    { timestampMs: 1000, latitude: 51, longitude: -1, accuracyM: null },
  ]);
});

test('a task error is logged and delivers nothing', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const listener = jest.fn();
  tracker.watchFixes(listener);

  await defineExecutor(async () => {})({ data: null, error: { code: 0, message: 'Unknown' } });

  expect(warn).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});
