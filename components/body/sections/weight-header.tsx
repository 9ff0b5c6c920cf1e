import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/contexts/profile-context';
import { useFormatter } from '@/hooks/use-formatter';

/** The current weight, with `children` at the end of its line. */
export function WeightHeader({ children }: { children: ReactNode }): ReactElement {
  const { weightKg } = useProfile();
  const formatter = useFormatter();
  return (
    <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-gap gap-y-1">
      <View accessible>
        <Figure {...formatter.formatMetricParts('weight', weightKg)} />
        <Text variant="caption" color="muted">
          Weight
        </Text>
      </View>
      {children}
    </View>
  );
}
