import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { Text } from '@/components/ui/text';
import type { Metric } from '@/domain/metrics';

import type { ComparisonText } from '../report-text';

interface ComparisonCardProps {
  metric: Metric;
  comparison: ComparisonText;
}

export function ComparisonCard({ metric, comparison }: ComparisonCardProps): ReactElement {
  return (
    <Card accessible className="flex-row items-center gap-gap">
      <IconBadge icon={comparison.icon} color={METRIC_STYLES[metric].color} />
      <View className="flex-1">
        <Text weight="bold">{comparison.title}</Text>
        <Text variant="caption" color="muted">
          {comparison.detail}
        </Text>
      </View>
    </Card>
  );
}
