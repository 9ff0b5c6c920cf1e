import type { ReactElement } from 'react';

import { InfoCard } from '@/components/ui/info-card';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import type { PersonalBest } from '@/domain/walk-history/personal-best';
import type { WalkType } from '@/domain/walks/walk-types';

const NOTES: Record<PersonalBest, (noun: string) => { title: string; caption: string }> = {
  first: (noun) => ({ title: `Your first ${noun}`, caption: 'The first of many.' }),
  longest: (noun) => ({
    title: `Your longest ${noun} yet`,
    caption: 'A personal best for distance.',
  }),
  fastest: (noun) => ({ title: `Your fastest ${noun} yet`, caption: 'A personal best for pace.' }),
};

interface PersonalBestCardProps {
  personalBest: PersonalBest;
  type: WalkType;
}

export function PersonalBestCard({ personalBest, type }: PersonalBestCardProps): ReactElement {
  // Sessions and free walks share their records.
  const { noun } = WALK_LABELS[type === 'session' ? 'walk' : type];
  return <InfoCard icon="trophy" color="warning" {...NOTES[personalBest](noun)} />;
}
