import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { computeSum } from '@/domain/arrays';
import { toDateKey } from '@/domain/date-keys';
import { useFormatter } from '@/hooks/use-formatter';
import type { WalkMonth } from '@/lib/database/repositories/walk-history';

export function MonthHeading({ month: { startMs, walks } }: { month: WalkMonth }): ReactElement {
  const formatter = useFormatter();
  const totals = [
    formatter.formatCount(walks.length, 'outing'),
    formatter.formatMetric('distance', computeSum(walks.map((walk) => walk.distanceM))),
    formatter.formatMinutes(computeSum(walks.map((walk) => walk.durationSec)) / 60),
  ];
  return (
    <View className="pb-2.5 pt-3">
      <Text variant="heading" isHeader>
        {formatter.formatMonthAndYear(toDateKey(startMs))}
      </Text>
      <Text variant="small" color="muted">
        {totals.join(' · ')}
      </Text>
    </View>
  );
}
