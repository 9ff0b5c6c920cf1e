import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { DateKey } from '@/domain/time';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { dailyActivity } from '@/lib/database/schema/activity';
import { profiles } from '@/lib/database/schema/profile';
import { waterEntries } from '@/lib/database/schema/water';
import { readWaterDay, type WaterDay } from '@/lib/water/read-water-day';

/** Keeps the previous day's data while `date` loads, so that the glass animates between days. */
export function useWaterDay(date: DateKey): UseQueryResult<WaterDay> {
  return useDatabaseQuery({
    queryKey: ['water-day', date],
    tables: [waterEntries, dailyActivity, profiles],
    placeholderData: keepPreviousData,
    read: (session) => readWaterDay(session, date),
  });
}
