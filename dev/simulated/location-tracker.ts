import type {
  LocationAccess,
  LocationFix,
  LocationTracker,
} from '@/lib/device/location/location-tracker';
import { Emitter, type Unsubscribe } from '@/lib/emitter';

export class SimulatedLocationTracker implements LocationTracker {
  readonly state: { access: LocationAccess; promptAnswer: LocationAccess; isRunning: boolean } = {
    access: 'unknown',
    promptAnswer: 'precise',
    isRunning: false,
  };
  private readonly fixBatches = new Emitter<LocationFix[]>();

  async getAccess(): Promise<LocationAccess> {
    return this.state.access;
  }

  async requestAccess(): Promise<LocationAccess> {
    if (this.state.access === 'unknown') this.state.access = this.state.promptAnswer;
    return this.state.access;
  }

  async start(): Promise<void> {
    this.state.isRunning = true;
  }

  async stop(): Promise<void> {
    this.state.isRunning = false;
  }

  watchFixes(listener: (fixes: LocationFix[]) => void): Unsubscribe {
    return this.fixBatches.subscribe(listener);
  }

  /** Delivers `fixes` if updates are running. */
  deliverFixes(fixes: LocationFix[]): void {
    if (this.state.isRunning) this.fixBatches.emit(fixes);
  }
}
