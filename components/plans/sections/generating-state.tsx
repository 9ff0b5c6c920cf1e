import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { PLAN_DAY_COUNT } from '@/domain/plans/plan';
import { RADII } from '@/lib/theme';

const DAY_ROW_HEIGHT = 66;

export function GeneratingState(): ReactElement {
  return (
    <>
      <Card className="flex-row items-center gap-card">
        <View className="h-16 w-16 items-center justify-center">
          <Spinner label="Creating your plan" size="large" color="steps" />
        </View>
        <View accessible role="status" aria-live="polite" className="flex-1">
          <Text variant="heading">Planning your week…</Text>
          <Text variant="small" color="muted">
            Your coach is writing seven walks. It only takes a moment.
          </Text>
        </View>
      </Card>
      <DaySkeletons />
    </>
  );
}

export function DaySkeletons(): ReactElement {
  return (
    <View className="gap-2">
      {Array.from({ length: PLAN_DAY_COUNT }, (_, index) => (
        <Skeleton key={index} height={DAY_ROW_HEIGHT} radius={RADII.row} />
      ))}
    </View>
  );
}
