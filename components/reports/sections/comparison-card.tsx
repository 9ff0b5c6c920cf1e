import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { InfoCard } from '@/components/ui/info-card';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import type { Metric } from '@/domain/metrics';
import type { ComparisonText } from '@/domain/reports/report-text';

const DIRECTION_ICONS: Record<ComparisonText['direction'], IconName> = {
  up: 'trending-up',
  down: 'trending-down',
  equal: 'remove',
  unknown: 'hourglass-outline',
};

interface ComparisonCardProps {
  metric: Metric;
  comparison: ComparisonText;
}

export function ComparisonCard({ metric, comparison }: ComparisonCardProps): ReactElement {
  return (
    <InfoCard
      icon={DIRECTION_ICONS[comparison.direction]}
      color={METRIC_STYLES[metric].color}
      title={comparison.title}
      caption={comparison.detail}
    />
  );
}
