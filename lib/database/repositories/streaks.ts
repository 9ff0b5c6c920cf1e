import { and, desc, eq, gte, lt, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { isStepGoalMet } from '@/domain/activity/day';
import { computeCurrentStreak } from '@/domain/activity/streak';
import { addDaysToKey, countDaysBetween } from '@/domain/date-keys';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database';
import { dailyActivity } from '../schema/activity';
import { findDay } from './days';

async function isGoalDay(session: Session, date: DateKey): Promise<boolean> {
  const day = await findDay(session, date);
  return day !== null && isStepGoalMet(day);
}

/** Counts the consecutive goal days that end the day before `date`. It reads only those rows. */
export async function countStreakBefore(session: Session, date: DateKey): Promise<number> {
  if (!(await isGoalDay(session, addDaysToKey(date, -1)))) return 0;
  const previous = alias(dailyActivity, 'previous');
  const previousGoalDay = session
    .select({ date: previous.date })
    .from(previous)
    .where(
      and(
        eq(previous.date, sql`date(${dailyActivity.date}, '-1 day')`),
        gte(previous.steps, previous.stepGoal),
      ),
    );
  const [firstDay] = await session
    .select({ date: dailyActivity.date })
    .from(dailyActivity)
    .where(and(lt(dailyActivity.date, date), notExists(previousGoalDay)))
    .orderBy(desc(dailyActivity.date))
    .limit(1);
  return firstDay ? countDaysBetween(firstDay.date, date) : 0;
}

export async function getCurrentStreak(session: Session, today: DateKey): Promise<number> {
  const previousDayCount = await countStreakBefore(session, today);
  return computeCurrentStreak(previousDayCount, await isGoalDay(session, today));
}
