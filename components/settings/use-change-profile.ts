import { useRuntime } from '@/contexts/runtime-context';
import type { Profile } from '@/domain/profile';
import { type Action, useAction } from '@/hooks/use-action';
import { useToday } from '@/hooks/use-today';
import { changeProfile } from '@/lib/steps/change-profile';

export function useChangeProfile(onSuccess: () => void): Action<Partial<Profile>> {
  const { database } = useRuntime();
  const today = useToday();
  return useAction(
    (changes: Partial<Profile>) =>
      database.write((session) => changeProfile(session, changes, today)),
    { onSuccess },
  );
}
