/** `previousDayCount` is the streak that ended yesterday. An unfinished today does not break it. */
export function computeCurrentStreak(previousDayCount: number, isTodayGoalMet: boolean): number {
  return previousDayCount + (isTodayGoalMet ? 1 : 0);
}
