import { measureHaversineM } from './geometry';
import type { GpsFix, RouteFix } from './types';

export const MAX_ACCURACY_M = 30;
export const MAX_SPEED_MPS = 12;
/** The time without an accepted fix after which the signal counts as lost. */
const SIGNAL_LOSS_MS = 30_000;
/** After this many consecutive jumps, the last accepted fix is taken to be the faulty one. */
const MAX_CONSECUTIVE_JUMPS = 3;

/** Decides which fixes belong to the route, and to which section. */
export class FixFilter {
  /** The earliest acceptable timestamp, or null while paused or with the map off. */
  private enabledSinceMs: number | null = null;
  private isSectionOpen = false;
  private jumpCount = 0;
  private lastFix: RouteFix | null = null;

  /** Accepts fixes from `timestampMs` on, in a new section. */
  enable(timestampMs: number): void {
    this.enabledSinceMs = timestampMs;
    this.isSectionOpen = false;
  }

  disable(): void {
    this.enabledSinceMs = null;
  }

  /** Continues a stored route whose last accepted fix is `lastFix`. Call it after `enable`. */
  continueFrom(lastFix: RouteFix): void {
    this.lastFix = lastFix;
    // A fix at the exact start time can belong to the previous interval, so it is never joined.
    this.isSectionOpen = this.enabledSinceMs !== null && lastFix.timestampMs > this.enabledSinceMs;
  }

  /** Returns `fix` with its section index, or null if it is rejected. */
  filterFix(fix: GpsFix): RouteFix | null {
    const { timestampMs, latitude, longitude, accuracyM } = fix;
    const isAccurate = accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
    const isOnEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
    if (!isAccurate || !isOnEarth || !this.isInOrder(timestampMs)) return null;

    const relation = this.relateToSection(fix);
    if (relation === 'jump') {
      this.jumpCount += 1;
      if (this.jumpCount < MAX_CONSECUTIVE_JUMPS) return null;
    }
    const sectionIndex = (this.lastFix?.sectionIndex ?? -1) + (relation === 'continuous' ? 0 : 1);
    this.lastFix = { timestampMs, latitude, longitude, accuracyM, sectionIndex };
    this.isSectionOpen = true;
    this.jumpCount = 0;
    return this.lastFix;
  }

  private isInOrder(timestampMs: number): boolean {
    if (this.enabledSinceMs === null) return false;
    return (
      timestampMs >= this.enabledSinceMs && timestampMs > (this.lastFix?.timestampMs ?? -Infinity)
    );
  }

  private relateToSection(fix: GpsFix): 'continuous' | 'jump' | 'separate' {
    if (!this.isSectionOpen || this.lastFix === null) return 'separate';
    const elapsedMs = fix.timestampMs - this.lastFix.timestampMs;
    if (elapsedMs >= SIGNAL_LOSS_MS) return 'separate';
    const speedMps = measureHaversineM(this.lastFix, fix) / (elapsedMs / 1000);
    return speedMps > MAX_SPEED_MPS ? 'jump' : 'continuous';
  }
}
