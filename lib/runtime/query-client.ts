import { QueryClient } from '@tanstack/react-query';

import type { Database } from '../database/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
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
  database.watchCommits((changedTableNames) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        meta?.tableNames.some((name) => changedTableNames.has(name)) ?? false,
    });
  });
  return queryClient;
}
