import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useRuntime } from '@/contexts/runtime-context';
import type { WalkType } from '@/domain/walks/walk-types';
import {
  findWalkMonth,
  type HistoryWalk,
  type WalkMonth,
} from '@/lib/database/repositories/walk-history';
import { planDays } from '@/lib/database/schema/plans';
import { walks } from '@/lib/database/schema/walks';
import { createQueryMeta } from '@/lib/runtime/query-client';

export type HistoryItem = { kind: 'month'; month: WalkMonth } | { kind: 'walk'; walk: HistoryWalk };

/** Loads one month a page, newest first, as a flat list of month headings and walks. */
export function useWalkHistory(type: WalkType | null): UseInfiniteQueryResult<HistoryItem[]> {
  const { database } = useRuntime();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['walk-history', type],
    meta: createQueryMeta([walks, planDays]),
    // The recorder writes `walks` every few seconds, which must not reload a hidden tab.
    enabled: isFocused,
    initialPageParam: Number.MAX_SAFE_INTEGER,
    queryFn: ({ pageParam }) => database.read((session) => findWalkMonth(session, pageParam, type)),
    getNextPageParam: (lastMonth) => lastMonth?.startMs,
    select: listHistoryItems,
  });
}

function listHistoryItems({ pages }: { pages: (WalkMonth | null)[] }): HistoryItem[] {
  return pages
    .filter((month) => month !== null)
    .flatMap((month): HistoryItem[] => [
      { kind: 'month', month },
      ...month.walks.map((walk) => ({ kind: 'walk' as const, walk })),
    ]);
}
