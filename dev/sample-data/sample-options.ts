import type { Profile } from '@/domain/profile';

/** Sample data covers the `dayCount` days that end at `nowMs`, and nothing after it. */
export interface SampleOptions {
  nowMs: number;
  dayCount: number;
  profile: Profile;
}
