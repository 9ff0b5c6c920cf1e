import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { WALK_LABELS } from '@/components/ui/walk-labels';
import { FREE_WALK_TYPES, type FreeWalkType } from '@/domain/walks/walk-types';

interface ActivityPickerProps {
  value: FreeWalkType;
  onChange(type: FreeWalkType): void;
}

export function ActivityPicker({ value, onChange }: ActivityPickerProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Activity">
      <Columns gap={8}>
        {FREE_WALK_TYPES.map((type) => {
          const { name, icon } = WALK_LABELS[type];
          const isSelected = type === value;
          return (
            <Card
              key={type}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onChange(type)}
              className={clsx('items-center', isLargeText ? 'flex-row gap-gap' : 'gap-1.5')}
            >
              <IconBadge icon={icon} color={isSelected ? 'distance' : undefined} />
              <Text weight="bold">{name}</Text>
            </Card>
          );
        })}
      </Columns>
    </View>
  );
}
