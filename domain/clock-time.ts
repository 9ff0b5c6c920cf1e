import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateKey } from './time';

/** Returns the local time of `time` in the form HH:MM. */
export function toClockTime(time: number | Date): string {
  return lightFormat(time, 'HH:mm');
}

/** Returns the timestamp of `clockTime` (HH:MM) on `date` in the phone's current time zone. */
export function combineDateAndTime(date: DateKey, clockTime: string): number {
  return parseISO(`${date}T${clockTime}`).getTime();
}

export function parseClockTime(clockTime: string): { hour: number; minute: number } {
  return { hour: Number(clockTime.slice(0, 2)), minute: Number(clockTime.slice(3)) };
}
