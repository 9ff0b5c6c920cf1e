import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { GpsFix } from '@/domain/distance/types';
import { SECOND_MS } from '@/domain/time';
import { PALETTES } from '@/lib/theme';

import type { Unsubscribe } from '../../emitter';
import type { FixListener, LocationAccess, LocationTracker } from './location-tracker';

const TASK_NAME = 'walk-location';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  timeInterval: SECOND_MS,
  // Android otherwise waits for 50 m or more between fixes.
  distanceInterval: 0,
  // The native default is true, contrary to the type's documentation.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, the "while using the app" permission suffices on a locked phone.
  foregroundService: {
    notificationTitle: 'Recording your walk',
    notificationBody: 'Open Paceful to pause or finish.',
    notificationColor: PALETTES.light.distance,
  },
};

export class PhoneLocationTracker implements LocationTracker {
  private listener: FixListener | null = null;

  /**
   * Call it at the entry file's module scope: the system unregisters a task that is undefined at
   * its first event. In a headless process, fixes wait until `loadRuntime` has set the listener.
   */
  defineTask(loadRuntime: () => Promise<unknown>): void {
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) {
        // The recorder shows the missing fixes as a lost signal, and checks the access again.
        console.warn('The location task received an error', error);
        return;
      }
      await loadRuntime();
      await this.listener?.(data.locations.map(toGpsFix));
    });
  }

  async getAccess(): Promise<LocationAccess> {
    // With services off, iOS reports a denial and Android starts updates that never deliver.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    if (!granted) return canAskAgain ? 'unknown' : 'denied';
    const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'precise';
  }

  async requestAccess(): Promise<LocationAccess> {
    await Location.requestForegroundPermissionsAsync();
    return this.getAccess();
  }

  start(): Promise<void> {
    return Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
  }

  async stop(): Promise<void> {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }

  watchFixes(listener: FixListener): Unsubscribe {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }
}

function toGpsFix({ timestamp, coords }: Location.LocationObject): GpsFix {
  const { latitude, longitude, accuracy } = coords;
  // iOS reports fractions of a millisecond, and the column is an integer.
  return { timestampMs: Math.round(timestamp), latitude, longitude, accuracyM: accuracy };
}
