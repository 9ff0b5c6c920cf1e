import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { WeightEntry } from '@/domain/body/weight-entry';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listLatestWeightEntries } from '@/lib/database/repositories/weight';
import { weightEntries } from '@/lib/database/schema/weight';

const HISTORY_PAGE_SIZE = 40;

interface SheetState {
  /** Increases at each opening, which resets the form. */
  key: number;
  isOpen: boolean;
  entry: WeightEntry | null;
  isOnlyEntry: boolean;
}

interface BodyScreenState {
  /** The newest entries, newest first. */
  historyQuery: UseQueryResult<WeightEntry[]>;
  loadMoreHistory(): void;
  /** Undefined until the sheet is first opened. */
  sheet: SheetState | undefined;
  /** Null adds a weight. */
  openSheet(entry: WeightEntry | null): void;
  closeSheet(): void;
}

export function useBodyScreen(): BodyScreenState {
  const [limit, setLimit] = useState(HISTORY_PAGE_SIZE);
  const [sheet, setSheet] = useState<SheetState>();
  const historyQuery = useDatabaseQuery({
    queryKey: ['weight-history', limit],
    tables: [weightEntries],
    read: (session) => listLatestWeightEntries(session, limit),
    placeholderData: keepPreviousData,
  });
  const entryCount = historyQuery.data?.length;

  return {
    historyQuery,
    loadMoreHistory: () => {
      // Doubling keeps the total cost of re-reading the list linear in its length.
      if (entryCount === limit) setLimit(limit * 2);
    },
    sheet,
    openSheet: (entry) =>
      setSheet({ key: (sheet?.key ?? 0) + 1, isOpen: true, entry, isOnlyEntry: entryCount === 1 }),
    closeSheet: () => setSheet((current) => current && { ...current, isOpen: false }),
  };
}
