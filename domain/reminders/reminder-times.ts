import { parseClockTime } from '../clock-time';
import type { ReminderSchedule } from './reminder';

const MINUTES_PER_DAY = 24 * 60;

function toMinuteOfDay(clockTime: string): number {
  const { hour, minute } = parseClockTime(clockTime);
  return hour * 60 + minute;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Lists the clock times (HH:MM) of one day's notifications, from `time` up to `endTime`. */
export function listReminderTimes({ time, endTime, intervalMin }: ReminderSchedule): string[] {
  if (endTime === null || intervalMin === null) return [time];
  const startMinute = toMinuteOfDay(time);
  const durationMin = (toMinuteOfDay(endTime) - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return Array.from({ length: Math.floor(durationMin / intervalMin) + 1 }, (_, index) =>
    formatMinuteOfDay((startMinute + index * intervalMin) % MINUTES_PER_DAY),
  );
}
