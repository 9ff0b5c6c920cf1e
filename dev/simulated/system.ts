import type {
  AppLifecycle,
  Clock,
  HapticEffect,
  Haptics,
  KeepAwake,
  Network,
} from '@/lib/device/system';
import { Emitter, type Unsubscribe } from '@/lib/emitter';

/** Runs at the host's speed, from an adjustable offset. */
export class SimulatedClock implements Clock {
  readonly state = { offsetMs: 0 };

  now(): number {
    return Date.now() + this.state.offsetMs;
  }

  setTime(timestampMs: number): void {
    this.state.offsetMs = timestampMs - Date.now();
  }

  advance(durationMs: number): void {
    this.state.offsetMs += durationMs;
  }
}

export class SimulatedLifecycle implements AppLifecycle {
  private readonly changes = new Emitter<boolean>();
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }

  /** Leaves the app and returns to it. */
  reopenApp(): void {
    this.setForeground(false);
    this.setForeground(true);
  }
}

export class SimulatedNetwork implements Network {
  readonly state = { isOnline: true };
  private readonly changes = new Emitter<boolean>();

  async isOnline(): Promise<boolean> {
    return this.state.isOnline;
  }

  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.state.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}

export class SimulatedHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

export class SimulatedKeepAwake implements KeepAwake {
  activeCount = 0;

  activate(): Unsubscribe {
    this.activeCount += 1;
    return () => {
      this.activeCount -= 1;
    };
  }
}

export class SimulatedSystemSettings {
  openCount = 0;

  async open(): Promise<void> {
    this.openCount += 1;
  }
}
