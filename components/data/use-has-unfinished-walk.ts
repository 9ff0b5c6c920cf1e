import { useDatabaseQuery } from '@/hooks/use-database-query';
import { hasUnfinishedWalk } from '@/lib/database/repositories/user-data';
import { walks } from '@/lib/database/schema/walks';

/** Backing up, restoring and erasing lock the database, which a walk must keep saving to. */
export function useHasUnfinishedWalk(): boolean {
  const { data } = useDatabaseQuery({
    queryKey: ['has-unfinished-walk'],
    tables: [walks],
    read: hasUnfinishedWalk,
  });
  return data ?? false;
}
