import type { IconName } from '@/components/ui/icon';
import type { WalkType } from '@/domain/walks/walk-types';

/** `name` starts a sentence or stands alone; `noun` is for the middle of one. */
export const WALK_LABELS: Record<WalkType, { name: string; noun: string; icon: IconName }> = {
  walk: { name: 'Walk', noun: 'walk', icon: 'walk' },
  run: { name: 'Run', noun: 'run', icon: 'flash' },
  hike: { name: 'Hike', noun: 'hike', icon: 'trail-sign' },
  session: { name: 'Session', noun: 'session', icon: 'calendar' },
};
