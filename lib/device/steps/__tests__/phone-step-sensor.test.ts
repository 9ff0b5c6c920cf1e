import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { SimulatedLifecycle } from '@/dev/simulated/system';
import { MINUTE_MS } from '@/domain/time';

import { createPhoneStepSensor } from '../phone-step-sensor';

const mockStepHistory = { startRecording: jest.fn(), countSteps: jest.fn() };
jest.mock('@/modules/step-history', () => ({ getStepHistoryModule: () => mockStepHistory }));
jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    watchStepCount: jest.fn(),
  },
}));

const isAndroid = Platform.OS === 'android';
const HOUR = { startMs: 0, endMs: 60 * MINUTE_MS };
let nativeListeners;
let lifecycle;
let sensor;

/** Reports the steps since the native subscription began, as the platform does. */
function emitNativeCount(stepCount) {
  for (const listener of nativeListeners) listener({ steps: stepCount + (isAndroid ? 1 : 0) });
}

function collectSteps() {
  const stepCounts = [];
  return { stepCounts, unsubscribe: sensor.watchSteps((count) => stepCounts.push(count)) };
}

function mockHistory(countSteps) {
  if (isAndroid) return mockStepHistory.countSteps.mockImplementation(countSteps);
  return Pedometer.getStepCountAsync.mockImplementation(async (start, end) => ({
    steps: await countSteps(start.getTime(), end.getTime()),
  }));
}

function mockStepsByMinute(stepsByMinute) {
  return mockHistory(async (startMs, endMs) =>
    Object.entries(stepsByMinute)
      .filter(([minute]) => minute * MINUTE_MS >= startMs && minute * MINUTE_MS < endMs)
      .reduce((total, [, steps]) => total + steps, 0),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeListeners = new Set();
  Pedometer.isAvailableAsync.mockResolvedValue(true);
  Pedometer.watchStepCount.mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
  lifecycle = new SimulatedLifecycle();
  sensor = createPhoneStepSensor(lifecycle);
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'unknown'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'unknown'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    Pedometer.getPermissionsAsync.mockResolvedValue(response);
    expect(await sensor.getPermission()).toBe(expected);
  });

  test('a refused request is denied even when the system can ask again', async () => {
    Pedometer.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    expect(await sensor.requestPermission()).toBe('denied');
  });

  test('a phone without the sensor shows no prompt', async () => {
    Pedometer.isAvailableAsync.mockResolvedValue(false);
    expect(await sensor.requestPermission()).toBe('unavailable');
    expect(Pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('live steps', () => {
  test('turns cumulative counts into increments, ignoring the baseline event', () => {
    const { stepCounts } = collectSteps();
    [0, 4, 4, 10].forEach(emitNativeCount);
    expect(stepCounts).toEqual([4, 6]);
  });

  test('a count that falls and recovers adds nothing twice', () => {
    const { stepCounts } = collectSteps();
    [10, 8, 11].forEach(emitNativeCount);
    expect(stepCounts).toEqual([10, 1]);
  });

  test('listeners share one native subscription until the last one leaves', () => {
    const [first, second] = [collectSteps(), collectSteps()];
    first.unsubscribe();
    expect([Pedometer.watchStepCount.mock.calls.length, nativeListeners.size]).toEqual([1, 1]);
    second.unsubscribe();
    expect(nativeListeners.size).toBe(0);
  });

  test('a later listener skips the event that can hold earlier steps', () => {
    const first = collectSteps();
    emitNativeCount(1);
    const second = collectSteps();
    [5, 8].forEach(emitNativeCount);
    expect([first.stepCounts, second.stepCounts]).toEqual([[1, 4, 3], [3]]);
  });

  test('a listener that subscribes before the first event after an unlock receives it', () => {
    collectSteps();
    emitNativeCount(50);
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
    const { stepCounts } = collectSteps();
    emitNativeCount(12);
    expect(stepCounts).toEqual([12]);
  });

  test('the native subscription closes in the background and restarts from zero', () => {
    const { stepCounts } = collectSteps();
    emitNativeCount(50);
    lifecycle.setForeground(false);
    expect(nativeListeners.size).toBe(0);
    lifecycle.setForeground(true);
    emitNativeCount(3);
    expect(stepCounts).toEqual([50, 3]);
  });
});

describe('history', () => {
  test('returns the buckets that have steps', async () => {
    mockStepsByMinute({ 3: 100, 59: 40 });
    expect(await sensor.getStepHistory(HOUR, MINUTE_MS)).toEqual([
      { startMs: 3 * MINUTE_MS, endMs: 4 * MINUTE_MS, steps: 100 },
      { startMs: 59 * MINUTE_MS, endMs: 60 * MINUTE_MS, steps: 40 },
    ]);
  });

  test('ends the last bucket with the range', async () => {
    mockStepsByMinute({ 1: 7 });
    const buckets = await sensor.getStepHistory({ startMs: 0, endMs: 90_000 }, MINUTE_MS);
    expect(buckets).toEqual([{ startMs: MINUTE_MS, endMs: 90_000, steps: 7 }]);
  });

  test('a period without steps costs one query', async () => {
    const query = mockStepsByMinute({});
    await sensor.getStepHistory(HOUR, MINUTE_MS);
    expect(query).toHaveBeenCalledTimes(1);
  });

  test('an empty range costs no query', async () => {
    const query = mockStepsByMinute({});
    expect(await sensor.getStepHistory({ startMs: 5, endMs: 5 }, MINUTE_MS)).toEqual([]);
    expect(query).not.toHaveBeenCalled();
  });

  test('a source that counts one record in every bucket it touches adds it once', async () => {
    mockHistory(async () => 100);
    const buckets = await sensor.getStepHistory(HOUR, MINUTE_MS);
    expect(buckets.map((bucket) => bucket.steps)).toEqual([100]);
  });

  test('a failed query rejects instead of reading as zero', async () => {
    mockHistory(() => Promise.reject(new Error('An error occurred while querying pedometer data')));
    await expect(sensor.getStepHistory(HOUR, MINUTE_MS)).rejects.toThrow('pedometer data');
  });

  test('Android subscribes to the Recording API once, and again after a failure', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const androidSensor = createPhoneStepSensor(lifecycle);
    platform.restore();
    mockStepHistory.countSteps.mockResolvedValue(0);
    mockStepHistory.startRecording.mockRejectedValueOnce(new Error('ConnectionResult 2'));
    await expect(androidSensor.getStepHistory(HOUR, MINUTE_MS)).rejects.toThrow('ConnectionResult');
    await androidSensor.getStepHistory(HOUR, MINUTE_MS);
    await androidSensor.getStepHistory(HOUR, MINUTE_MS);
    expect(mockStepHistory.startRecording).toHaveBeenCalledTimes(2);
  });
});
