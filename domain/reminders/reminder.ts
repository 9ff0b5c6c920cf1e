export const REMINDER_KINDS = ['walk', 'progress', 'water', 'weighin'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const REMINDER_INTERVALS_MIN = [60, 120, 180, 240] as const;

export interface ReminderSchedule {
  /** HH:MM. For a reminder with an interval, the start of its hours. */
  time: string;
  /** HH:MM. The inclusive end of those hours. Earlier than `time` means after midnight. */
  endTime: string | null;
  intervalMin: number | null;
  /** 0 is Sunday. Null for a reminder that repeats every day. */
  weekday: number | null;
}

export interface Reminder extends ReminderSchedule {
  kind: ReminderKind;
  enabled: boolean;
}

export type ReminderSettings = Record<ReminderKind, Reminder>;

const DEFAULT_FIELDS = { enabled: false, endTime: null, intervalMin: null, weekday: null };

export const DEFAULT_REMINDERS: ReminderSettings = {
  walk: { ...DEFAULT_FIELDS, kind: 'walk', time: '18:00' },
  progress: {
    ...DEFAULT_FIELDS,
    kind: 'progress',
    time: '12:00',
    endTime: '20:00',
    intervalMin: 240,
  },
  water: { ...DEFAULT_FIELDS, kind: 'water', time: '08:00', endTime: '22:00', intervalMin: 120 },
  weighin: { ...DEFAULT_FIELDS, kind: 'weighin', time: '08:00', weekday: 1 },
};
