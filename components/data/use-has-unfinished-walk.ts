import { useDatabaseQuery } from '@/hooks/use-database-query';
import { findUnfinishedWalk } from '@/lib/database/repositories/walks';
import { walks } from '@/lib/database/schema/walks';

/** Backing up, restoring and erasing lock the database, which a walk must keep saving to. */
export function useHasUnfinishedWalk(): boolean {
  const { data } = useDatabaseQuery({
    queryKey: ['has-unfinished-walk'],
    tables: [walks],
    read: async (session) => (await findUnfinishedWalk(session)) !== null,
  });
  return data ?? false;
}
