import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { WeightEntry } from '@/domain/body/weight-entry';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { type Editor, useEditor } from '@/hooks/use-editor';
import { listLatestWeightEntries } from '@/lib/database/repositories/weight';
import { weightEntries } from '@/lib/database/schema/weight';

const HISTORY_PAGE_SIZE = 40;

interface SheetSubject {
  entry: WeightEntry | null;
  isOnlyEntry: boolean;
}

interface BodyScreenState {
  /** The newest entries, newest first. */
  historyQuery: UseQueryResult<WeightEntry[]>;
  loadMoreHistory(): void;
  editor: Editor<SheetSubject>;
  /** Null adds a weight. */
  openSheet(entry: WeightEntry | null): void;
}

export function useBodyScreen(): BodyScreenState {
  const [limit, setLimit] = useState(HISTORY_PAGE_SIZE);
  const editor = useEditor<SheetSubject>();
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
    editor,
    openSheet: (entry) => editor.open({ entry, isOnlyEntry: entryCount === 1 }),
  };
}
