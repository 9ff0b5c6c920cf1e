import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { WALK_LABELS } from '@/components/walk/walk-labels';
import type { PersonalBest } from '@/domain/walk-history/personal-best';
import type { WalkType } from '@/domain/walks/walk-types';

const NOTES: Record<PersonalBest, (noun: string) => { title: string; detail: string }> = {
  first: (noun) => ({ title: `Your first ${noun}`, detail: 'The first of many.' }),
  longest: (noun) => ({
    title: `Your longest ${noun} yet`,
    detail: 'A personal best for distance.',
  }),
  fastest: (noun) => ({ title: `Your fastest ${noun} yet`, detail: 'A personal best for pace.' }),
};

interface PersonalBestCardProps {
  personalBest: PersonalBest;
  type: WalkType;
}

export function PersonalBestCard({ personalBest, type }: PersonalBestCardProps): ReactElement {
  // Sessions and free walks share their records.
  const { noun } = WALK_LABELS[type === 'session' ? 'walk' : type];
  const { title, detail } = NOTES[personalBest](noun);
  return (
    <Card variant="row" className="flex-row items-center gap-gap">
      <IconBadge icon="trophy" color="warning" />
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}
