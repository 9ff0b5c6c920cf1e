import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { DateKey } from '@/domain/time';
import type { WaterEntry } from '@/domain/water/water-entry';
import type { WaterProgress } from '@/domain/water/water-progress';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useToday } from '@/hooks/use-today';
import {
  getWaterGoalMl,
  getWaterTotalMl,
  listWaterEntries,
} from '@/lib/database/repositories/water';
import { dailyActivity } from '@/lib/database/schema/activity';
import { profiles } from '@/lib/database/schema/profile';
import { waterEntries } from '@/lib/database/schema/water';

export interface WaterDay extends WaterProgress {
  entries: WaterEntry[];
}

/** Keeps the previous day's data while `date` loads, so that the glass animates between days. */
export function useWaterDay(date: DateKey): UseQueryResult<WaterDay> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['water-day', date, today],
    tables: [waterEntries, dailyActivity, profiles],
    placeholderData: keepPreviousData,
    read: async (session): Promise<WaterDay> => ({
      entries: await listWaterEntries(session, date),
      totalMl: await getWaterTotalMl(session, date),
      goalMl: await getWaterGoalMl(session, date, today),
    }),
  });
}
