import { and, asc, count, desc, eq, gt, gte, or, sql } from 'drizzle-orm';

import type { Weekday } from '@/domain/locale';
import type { LifetimeTotals, PersonalBests } from '@/domain/records/records';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database';
import { dailyActivity } from '../schema/activity';
import { walks } from '../schema/walks';

const { date, steps, stepGoal, distanceM } = dailyActivity;

/** Returns null until a day has steps or distance. */
export async function findLifetimeTotals(session: Session): Promise<LifetimeTotals | null> {
  const [totals] = await session
    .select({
      steps: sql<number>`total(${steps})`,
      distanceM: sql<number>`total(${distanceM})`,
      goalDayCount: sql<number>`total(${gte(steps, stepGoal)})`,
      firstDate: sql<DateKey | null>`min(${date})`,
    })
    .from(dailyActivity)
    .where(or(gt(steps, 0), gt(distanceM, 0)));
  return totals?.firstDate ? { ...totals, firstDate: totals.firstDate } : null;
}

export async function getPersonalBests(
  session: Session,
  firstWeekday: Weekday,
): Promise<PersonalBests> {
  return {
    longestStreak: await findLongestStreak(session),
    bestDay: await findBestDay(session),
    bestWeek: await findBestWeek(session, firstWeekday),
    longestWalk: await findLongestWalk(session),
  };
}

async function findLongestStreak(session: Session): Promise<PersonalBests['longestStreak']> {
  // Consecutive goal days have the same difference between day number and row number.
  const streakKey = sql`julianday(${date}) - row_number() over (order by ${date})`.as('streak_key');
  const goalDays = session
    .select({ date, streakKey })
    .from(dailyActivity)
    .where(gte(steps, stepGoal))
    .as('goal_days');
  const [streak] = await session
    .select({
      dayCount: count(),
      firstDate: sql<DateKey>`min(${goalDays.date})`,
    })
    .from(goalDays)
    .groupBy(sql`${goalDays.streakKey}`)
    .orderBy(({ dayCount, firstDate }) => [desc(dayCount), asc(firstDate)])
    .limit(1);
  return streak ?? null;
}

async function findBestDay(session: Session): Promise<PersonalBests['bestDay']> {
  const [day] = await session
    .select({ date, steps })
    .from(dailyActivity)
    .where(gt(steps, 0))
    .orderBy(desc(steps), asc(date))
    .limit(1);
  return day ?? null;
}

async function findBestWeek(
  session: Session,
  firstWeekday: Weekday,
): Promise<PersonalBests['bestWeek']> {
  // SQLite's "weekday N" modifier advances to the next such weekday, or stays on it.
  const weekStart = sql<DateKey>`date(${date}, '-6 days', ${`weekday ${firstWeekday}`})`;
  const [week] = await session
    .select({ firstDate: weekStart.as('first_date'), steps: sql<number>`total(${steps})` })
    .from(dailyActivity)
    .where(gt(steps, 0))
    .groupBy((columns) => columns.firstDate)
    .orderBy((columns) => [desc(columns.steps), asc(columns.firstDate)])
    .limit(1);
  return week ?? null;
}

async function findLongestWalk(session: Session): Promise<PersonalBests['longestWalk']> {
  const [walk] = await session
    .select({ id: walks.id, startedAtMs: walks.startedAtMs, distanceM: walks.distanceM })
    .from(walks)
    .where(and(eq(walks.status, 'finished'), gt(walks.distanceM, 0)))
    .orderBy(desc(walks.distanceM), asc(walks.startedAtMs))
    .limit(1);
  return walk ?? null;
}
