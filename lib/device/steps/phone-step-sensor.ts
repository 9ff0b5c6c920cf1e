import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { PermissionState } from '@/domain/profile';
import { getStepHistoryModule } from '@/modules/step-history';

import type { AppLifecycle } from '../system';
import { countBuckets, type StepCountQuery } from './count-buckets';
import { PedometerStream } from './pedometer-stream';
import type { StepSensor } from './step-sources';

interface PlatformPedometer {
  historyDayCount: number;
  /** Android's first event reports 1, with or without a step. */
  initialCount: number;
  countSteps: StepCountQuery;
}

function createIosPedometer(): PlatformPedometer {
  return {
    historyDayCount: 7,
    initialCount: 0,
    countSteps: async ({ startMs, endMs }) =>
      (await Pedometer.getStepCountAsync(new Date(startMs), new Date(endMs))).steps,
  };
}

/** expo-sensors has no history on Android, so it comes from the Recording API. */
function createAndroidPedometer(): PlatformPedometer {
  let isRecording = false;
  return {
    historyDayCount: 10,
    initialCount: 1,
    async countSteps({ startMs, endMs }) {
      const stepHistory = getStepHistoryModule();
      if (!isRecording) await stepHistory.startRecording();
      isRecording = true;
      return stepHistory.countSteps(startMs, endMs);
    },
  };
}

async function getPermission(): Promise<PermissionState> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  const { granted, canAskAgain } = await Pedometer.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unknown' : 'denied';
}

async function requestPermission(): Promise<PermissionState> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  return (await Pedometer.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

export function createPhoneStepSensor(lifecycle: AppLifecycle): StepSensor {
  const { historyDayCount, initialCount, countSteps } =
    Platform.OS === 'android' ? createAndroidPedometer() : createIosPedometer();
  const stream = new PedometerStream(lifecycle, initialCount);
  return {
    historyDayCount,
    getPermission,
    requestPermission,
    getStepHistory: (range, bucketMs) => countBuckets(countSteps, range, bucketMs),
    watchSteps: (listener) => stream.watchSteps(listener),
  };
}
