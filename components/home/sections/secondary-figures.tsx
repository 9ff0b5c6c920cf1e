import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { Text } from '@/components/ui/text';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { GOAL_METRIC_KEYS, GOAL_METRICS, type GoalMetric } from '@/domain/activity/goal-metrics';
import { toDisplayValue, toStoredValue } from '@/domain/units/conversions';
import { useFormatter } from '@/hooks/use-formatter';
import { useTodayActivity } from '@/hooks/use-today-activity';

/** Today's figures other than the one in the ring. */
export function SecondaryFigures({ ringMetric }: { ringMetric: GoalMetric }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-around gap-x-2.5 gap-y-1 py-0.5">
      {GOAL_METRICS.filter((metric) => metric !== ringMetric).map((metric) => (
        <SecondaryFigure key={metric} metric={metric} />
      ))}
      <SecondaryFigure metric="activeMinutes" />
    </View>
  );
}

function SecondaryFigure({ metric }: { metric: GoalMetric | 'activeMinutes' }): ReactElement {
  const { formatMetric, formatNumber, formatSpokenMetric, units } = useFormatter();
  const valueKey = metric === 'activeMinutes' ? 'activeMin' : GOAL_METRIC_KEYS[metric].valueKey;
  // Selecting the rounded value skips the render for a step that changes no digit.
  const displayValue = useTodayActivity((today) => toDisplayValue(metric, today[valueKey], units));
  const value = toStoredValue(metric, displayValue ?? 0, units);
  const isNarrow = useIsNarrowWindow();
  const { icon, color, label } = METRIC_STYLES[metric];

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${formatSpokenMetric(metric, value)}`}
      className="flex-row items-center gap-1.5"
    >
      <Icon name={icon} color={color} size={isNarrow ? 16 : 18} />
      <Text variant={isNarrow ? 'small' : 'heading'} weight="bold" isTabular>
        {metric === 'steps' ? formatNumber(value) : formatMetric(metric, value)}
      </Text>
    </View>
  );
}
