import type { Profile } from '@/domain/profile';

import type { Session } from '../database';
import { profiles } from '../schema/profile';

/** Returns null until onboarding is finished. */
export async function findProfile(session: Session): Promise<Profile | null> {
  return (await session.select().from(profiles).get()) ?? null;
}

export async function getProfile(session: Session): Promise<Profile> {
  const profile = await findProfile(session);
  if (!profile) throw new Error('The profiles table is empty: onboarding is not finished');
  return profile;
}

export async function insertProfile(session: Session, profile: Profile): Promise<void> {
  await session.insert(profiles).values(profile);
}

export async function updateProfile(session: Session, changes: Partial<Profile>): Promise<void> {
  await session.update(profiles).set(changes);
}
