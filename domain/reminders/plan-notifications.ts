import { isStepGoalMet } from '../activity/day';
import { combineDateAndTime, parseClockTime, toClockTime } from '../clock-time';
import { addDaysToKey, toDateKey } from '../date-keys';
import type { Formatter } from '../format/formatter';
import { getIdPrefix, type ReminderTrigger, type ScheduledReminder } from './notification';
import { createProgressContent, DEFAULT_CONTENT, type StepProgress } from './notification-content';
import type { Reminder, ReminderKind } from './reminder';
import { listReminderTimes } from './reminder-times';

/** iOS keeps 64 pending notifications. This leaves 3 for a plan session and stays below that. */
const MAX_PENDING_COUNT = 60;

export interface ReminderState extends StepProgress {
  /** The enabled reminders. */
  reminders: Reminder[];
  isWaterGoalMet: boolean;
}

/** One clock time of one reminder. */
interface Slot {
  kind: ReminderKind;
  time: string;
  weekday: number | null;
  todayAtMs: number;
}

/**
 * Returns every notification that should be pending at `nowMs`. A slot has a repeating trigger,
 * unless today's notification is silenced or states the step count. Such a slot has one-time
 * notifications for as many following days as fit instead. Equal ids imply equal content.
 */
export function planNotifications(
  state: ReminderState,
  nowMs: number,
  formatter: Formatter,
): ScheduledReminder[] {
  const slots = state.reminders.flatMap((reminder) => listSlots(reminder, nowMs));
  const upcomingSlots = slots.filter(({ todayAtMs }) => todayAtMs > nowMs);
  const replacedSlots = upcomingSlots.filter(({ kind }) => isSilenced(kind, state));
  const notifications: ScheduledReminder[] = [];

  const countSlot = findCountSlot(upcomingSlots, state);
  if (countSlot) {
    replacedSlots.push(countSlot);
    notifications.push({
      ...createProgressContent(state, nowMs, formatter),
      id: `${getIdPrefix('progress')}${countSlot.todayAtMs}-${state.steps}-${state.stepGoal}-${nowMs}`,
      trigger: { type: 'once', atMs: countSlot.todayAtMs },
    });
  }

  const repeatingSlots = slots.filter((slot) => !replacedSlots.includes(slot));
  notifications.push(...repeatingSlots.map(createRepeatingNotification));

  const freeCount = MAX_PENDING_COUNT - notifications.length;
  const followingDays = replacedSlots.flatMap((slot) =>
    listFollowingNotifications(slot, Math.floor(freeCount / replacedSlots.length), nowMs),
  );
  return [...notifications, ...followingDays];
}

function listSlots(reminder: Reminder, nowMs: number): Slot[] {
  const { kind, weekday } = reminder;
  return listReminderTimes(reminder).map((time) => ({
    kind,
    time,
    weekday,
    todayAtMs: combineDateAndTime(toDateKey(nowMs), time),
  }));
}

function isSilenced(kind: ReminderKind, state: ReminderState): boolean {
  if (kind === 'weighin') return false;
  return kind === 'water' ? state.isWaterGoalMet : isStepGoalMet(state);
}

/** Returns today's next progress update, which is the only one that states the count. */
function findCountSlot(upcomingSlots: Slot[], state: ReminderState): Slot | undefined {
  if (state.steps === 0 || isStepGoalMet(state)) return undefined;
  return upcomingSlots
    .filter(({ kind }) => kind === 'progress')
    .sort((first, second) => first.todayAtMs - second.todayAtMs)[0];
}

function createRepeatingNotification({ kind, time, weekday, todayAtMs }: Slot): ScheduledReminder {
  const trigger: ReminderTrigger =
    weekday === null
      ? { type: 'daily', ...parseClockTime(time) }
      : { type: 'weekly', weekday, ...parseClockTime(time) };
  // Android sets the next alarm as an absolute time, so a new UTC offset needs a new notification.
  const offsetMin = new Date(todayAtMs).getTimezoneOffset();
  const id = `${getIdPrefix(kind)}${weekday ?? 'daily'}-${time}-${offsetMin}`;
  return { ...DEFAULT_CONTENT[kind], id, trigger };
}

function listFollowingNotifications(
  { kind, time }: Slot,
  dayCount: number,
  nowMs: number,
): ScheduledReminder[] {
  const today = toDateKey(nowMs);
  const timesMs = Array.from({ length: dayCount }, (_, index) =>
    combineDateAndTime(addDaysToKey(today, index + 1), time),
  );
  // A time that daylight saving skips would move an hour later, possibly out of waking hours.
  return timesMs
    .filter((atMs) => toClockTime(atMs) === time)
    .map((atMs) => ({
      ...DEFAULT_CONTENT[kind],
      id: `${getIdPrefix(kind)}${atMs}`,
      trigger: { type: 'once', atMs },
    }));
}
