import type { GpsFix } from '@/domain/distance/types';
import type {
  FixListener,
  LocationAccess,
  LocationTracker,
} from '@/lib/device/location/location-tracker';
import type { Unsubscribe } from '@/lib/emitter';

interface LocationState {
  access: LocationAccess;
  promptAnswer: LocationAccess;
  /** Outlives the process, as the system's task registration does. */
  isRunning: boolean;
  failsToStart: boolean;
}

export class SimulatedLocationTracker implements LocationTracker {
  readonly state: LocationState = {
    access: 'unknown',
    promptAnswer: 'precise',
    isRunning: false,
    failsToStart: false,
  };
  private listener: FixListener | null = null;

  async getAccess(): Promise<LocationAccess> {
    return this.state.access;
  }

  async requestAccess(): Promise<LocationAccess> {
    if (this.state.access === 'unknown') this.state.access = this.state.promptAnswer;
    return this.state.access;
  }

  async start(): Promise<void> {
    if (this.state.failsToStart) throw new Error('Location updates failed to start');
    this.state.isRunning = true;
  }

  async stop(): Promise<void> {
    this.state.isRunning = false;
  }

  watchFixes(listener: FixListener): Unsubscribe {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  /** Delivers `fixes` if updates are running, and resolves when the listener has handled them. */
  async deliverFixes(fixes: GpsFix[]): Promise<void> {
    if (this.state.isRunning && this.state.access === 'precise') await this.listener?.(fixes);
  }
}
