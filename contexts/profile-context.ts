import { createContext, use } from 'react';

import type { Profile } from '@/domain/profile';

export const ProfileContext = createContext<Profile | null>(null);

/** Returns the saved profile. Only the routes after onboarding have one. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile requires a ProfileContext provider with a profile');
  return profile;
}
