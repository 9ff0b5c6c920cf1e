import { addDaysToKey } from '@/domain/date-keys';
import {
  type LevelSuggestion,
  SUGGESTION_DAY_COUNT,
  suggestLevel,
} from '@/domain/plans/suggest-level';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useToday } from '@/hooks/use-today';
import { listDays } from '@/lib/database/repositories/days';
import { dailyActivity } from '@/lib/database/schema/activity';

/** Excludes today, which is unfinished. Returns null while loading and without enough history. */
export function useLevelSuggestion(): LevelSuggestion | null {
  const today = useToday();
  const { data: suggestion } = useDatabaseQuery({
    queryKey: ['level-suggestion', today],
    tables: [dailyActivity],
    read: async (session) => {
      const firstDate = addDaysToKey(today, -SUGGESTION_DAY_COUNT);
      const days = await listDays(session, firstDate, addDaysToKey(today, -1));
      return suggestLevel(days.map((day) => day.steps));
    },
  });
  return suggestion ?? null;
}
