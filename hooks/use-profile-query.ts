import type { UseQueryResult } from '@tanstack/react-query';

import type { Profile } from '@/domain/profile';
import { findProfile } from '@/lib/database/repositories/profile';
import { profiles } from '@/lib/database/schema/profile';

import { useDatabaseQuery } from './use-database-query';

/** Reads the profile, which is null until onboarding is finished. */
export function useProfileQuery(): UseQueryResult<Profile | null> {
  return useDatabaseQuery({ queryKey: ['profile'], tables: [profiles], read: findProfile });
}
