import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Database } from '../database/database';

interface TableQueryMeta extends Record<string, unknown> {
  tableNames: string[];
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: TableQueryMeta;
  }
}

/** Marks a query as a reader of `tables`. */
export function createQueryMeta(tables: readonly Table[]): TableQueryMeta {
  return { tableNames: tables.map(getTableName) };
}

/** Creates a cache whose queries stay fresh until a commit writes one of their tables. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // SQLite needs no network, and the user decides when to retry.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  database.watchCommits((changedTableNames) => void refreshQueries(queryClient, changedTableNames));
  return queryClient;
}

async function refreshQueries(
  queryClient: QueryClient,
  changedTableNames: ReadonlySet<string>,
): Promise<void> {
  const filters: QueryFilters = {
    predicate: ({ meta }) => meta?.tableNames.some((name) => changedTableNames.has(name)) ?? false,
  };
  // Invalidation alone restarts neither a first fetch nor that of an unobserved query, whose
  // result from before the commit would then count as fresh.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
