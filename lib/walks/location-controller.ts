import { Mutex } from 'async-mutex';

import type { LocationAccess } from '../device/location/location-tracker';
import type { Services } from '../services';

/** Keeps location updates running exactly while they are required and permitted. */
export class LocationController {
  access: LocationAccess = 'unknown';
  /** `unknown` until the first `sync`: an earlier process may have left updates running. */
  updateState: 'unknown' | 'running' | 'stopped' | 'failed' = 'unknown';
  private readonly mutex = new Mutex();

  constructor(
    private readonly services: Pick<Services, 'locationTracker' | 'lifecycle'>,
    private readonly isRequired: () => boolean,
  ) {}

  /** Reads the access, then starts or stops updates. A failure is retried by the next call. */
  sync(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.applyRequiredState();
      } catch (error) {
        if (this.updateState !== 'failed') console.warn('Location updates failed', error);
        this.updateState = 'failed';
      }
    });
  }

  private async applyRequiredState(): Promise<void> {
    const { locationTracker, lifecycle } = this.services;
    this.access = await locationTracker.getAccess();
    // Android cannot start updates in the background, so required ones are left as they are.
    if (this.isRequired() && !lifecycle.isForeground()) return;
    // Approximate fixes never pass the accuracy filter, so they would only drain the battery.
    if (!this.isRequired() || this.access !== 'precise') {
      if (this.updateState !== 'stopped') await locationTracker.stop();
      this.updateState = 'stopped';
    } else if (this.updateState !== 'running') {
      await locationTracker.start();
      this.updateState = 'running';
    }
  }
}
