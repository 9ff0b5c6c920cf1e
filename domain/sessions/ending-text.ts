import type { Formatter } from '../format/formatter';
import type { PlanDay } from '../plans/plan';

/** Says whether the day counts if the session ends now. See `getSecondsUntilDone`. */
export function describeEnding(
  { dayNumber, status }: PlanDay,
  secondsUntilDone: number | null,
  formatter: Formatter,
): string {
  if (status === 'done') return `Day ${dayNumber} is already done, and stays done.`;
  if (secondsUntilDone === 0) return `Day ${dayNumber} will count as done.`;
  if (secondsUntilDone === null) {
    return `Day ${dayNumber} won’t count, because you skipped the main set. You can start it again later.`;
  }
  const timeLeft = formatter.formatSpokenMinutes(Math.ceil(secondsUntilDone / 60));
  return `Day ${dayNumber} won’t count yet. It counts in ${timeLeft}, halfway through the main set.`;
}

/** Says what skipping the main set means for the day. `isHalfWalked` makes ending the better choice. */
export function describeMainSetSkip({ dayNumber, status }: PlanDay, isHalfWalked: boolean): string {
  if (status === 'done') return `Day ${dayNumber} is already done, and stays done.`;
  const advice = isHalfWalked
    ? 'You’re past halfway, so it will if you end the session instead.'
    : 'You can start it again later.';
  return `Day ${dayNumber} won’t count if you skip. ${advice}`;
}
