import { type DateKey, HOUR_MS } from '../time';
import { BackupError } from './backup-error';
import type { StoredValue } from './backup-format';
import { isTimestampColumn } from './value-rules';

/** Far above any time zone offset, and far below the error of seconds read as milliseconds. */
const TOLERANCE_MS = 365 * 24 * HOUR_MS;

/**
 * Rejects timestamps in seconds by comparing them with the file's dates. A fixed lower limit would
 * also reject the real rows of a phone whose clock was once reset to 1970.
 */
export class TimestampValidator {
  private readonly earliestTimeMsByPath = new Map<string, number>();
  private earliestDate: DateKey | null = null;

  /** `values` must have passed the value check of their column. */
  addColumn(path: string, columnName: string, values: StoredValue[]): void {
    if (isTimestampColumn(columnName)) {
      const timesMs = values.filter((value) => typeof value === 'number');
      const previousTimeMs = this.earliestTimeMsByPath.get(path) ?? Infinity;
      this.earliestTimeMsByPath.set(path, Math.min(previousTimeMs, ...timesMs));
    } else if (columnName === 'date') {
      for (const date of values.map(String)) {
        if (this.earliestDate === null || date < this.earliestDate) this.earliestDate = date;
      }
    }
  }

  finish(): void {
    if (this.earliestDate === null) return;
    const minTimeMs = Date.parse(this.earliestDate) - TOLERANCE_MS;
    for (const [path, timeMs] of this.earliestTimeMsByPath) {
      if (timeMs < minTimeMs) throw new BackupError('impossible-value', path);
    }
  }
}
