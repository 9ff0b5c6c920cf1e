import { countDaysBetween, toDateKey } from '../date-keys';
import type { DateKey } from '../time';

const BACKUP_INTERVAL_DAYS = 30;

/** Returns whether 30 days have passed since the latest of `eventTimesMs`, ignoring nulls. */
export function isBackupDue(today: DateKey, eventTimesMs: (number | null)[]): boolean {
  const knownTimesMs = eventTimesMs.filter((timeMs) => timeMs !== null);
  if (knownTimesMs.length === 0) return false;
  return countDaysBetween(toDateKey(Math.max(...knownTimesMs)), today) >= BACKUP_INTERVAL_DAYS;
}
