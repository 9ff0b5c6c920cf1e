import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/runtime-context';
import type { Day } from '@/domain/activity/day';
import { addDaysToKey, listDateKeys } from '@/domain/date-keys';
import type { LifetimeTotals, PersonalBests } from '@/domain/records/records';
import type { DateKey } from '@/domain/time';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useToday } from '@/hooks/use-today';
import { listDays } from '@/lib/database/repositories/days';
import { findLifetimeTotals, getPersonalBests } from '@/lib/database/repositories/records';
import { getCurrentStreak } from '@/lib/database/repositories/streaks';
import { dailyActivity } from '@/lib/database/schema/activity';
import { walks } from '@/lib/database/schema/walks';

export interface RecentDay {
  date: DateKey;
  /** Undefined for a date that has no stored row. */
  day: Day | undefined;
}

interface Records {
  currentStreak: number;
  /** The last seven dates, ending with today. */
  recentDays: RecentDay[];
  bests: PersonalBests;
  lifetime: LifetimeTotals | null;
}

export function useRecords(): UseQueryResult<Records> {
  const { firstWeekday } = useServices().locale;
  const today = useToday();
  const firstDate = addDaysToKey(today, -6);
  return useDatabaseQuery({
    queryKey: ['records', today, firstWeekday],
    tables: [dailyActivity, walks],
    read: async (session): Promise<Records> => {
      const storedDays = await listDays(session, firstDate, today);
      return {
        currentStreak: await getCurrentStreak(session, today),
        recentDays: listDateKeys(firstDate, today).map((date) => ({
          date,
          day: storedDays.find((day) => day.date === date),
        })),
        bests: await getPersonalBests(session, firstWeekday),
        lifetime: await findLifetimeTotals(session),
      };
    },
  });
}
