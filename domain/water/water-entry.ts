import { combineDateAndTime, toClockTime } from '../clock-time';
import { toDateKey } from '../date-keys';
import type { DateKey } from '../time';

export interface WaterEntry {
  id: string;
  atMs: number;
  date: DateKey;
  ml: number;
}

/** An entry being edited. One that is not saved yet has no amount. */
export type WaterEntryDraft = Omit<WaterEntry, 'ml'> & { ml?: number };

/** Returns the timestamp of a new entry on `date`: `nowMs`, or its clock time on an earlier day. */
export function getNewEntryTimeMs(date: DateKey, nowMs: number): number {
  return date === toDateKey(nowMs) ? nowMs : combineDateAndTime(date, toClockTime(nowMs));
}

/** Returns the timestamp of `entry` at `clockTime`. An unchanged `clockTime` keeps `atMs` exactly. */
export function getEditedEntryTimeMs(
  entry: Pick<WaterEntry, 'atMs' | 'date'>,
  clockTime: string,
): number {
  const isUnchanged = clockTime === toClockTime(entry.atMs);
  return isUnchanged ? entry.atMs : combineDateAndTime(entry.date, clockTime);
}
