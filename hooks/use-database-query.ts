import {
  type DefaultError,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

import { useRuntime } from '@/contexts/runtime-context';
import type { Session } from '@/lib/database/database';
import { createQueryMeta } from '@/lib/runtime/query-client';

interface DatabaseQueryOptions<Data, Selection> extends Pick<
  UseQueryOptions<Data, DefaultError, Selection>,
  'queryKey' | 'enabled' | 'select' | 'placeholderData'
> {
  /** The tables that `read` reads, unless a comment says why not. A write to one repeats the query. */
  tables: readonly Table[];
  read(session: Session): Promise<Data>;
}

export function useDatabaseQuery<Data, Selection = Data>({
  tables,
  read,
  ...options
}: DatabaseQueryOptions<Data, Selection>): UseQueryResult<Selection> {
  const { database } = useRuntime();
  return useQuery({
    ...options,
    queryFn: () => database.read(read),
    meta: createQueryMeta(tables),
  });
}
