import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AnimatedNumber } from '@/components/ui/animated-number';
import { Icon } from '@/components/ui/icon';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { Pressable } from '@/components/ui/pressable';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import {
  getNextGoalMetric,
  GOAL_METRIC_KEYS,
  GOAL_METRICS,
  type GoalMetric,
} from '@/domain/activity/goal-metrics';
import { isGoalMet } from '@/domain/units/conversions';
import { useFormatter } from '@/hooks/use-formatter';
import { useTodayActivity } from '@/hooks/use-today-activity';

const RING_SIZE = 232;
/** The widest line that clears the ring's inner edge. */
const CONTENT_WIDTH = 164;
/** The ring does not grow with the font scale, so its caption is capped. */
const MAX_CAPTION_SCALE = 1.2;

interface GoalRingProps {
  metric: GoalMetric;
  onPress: () => void;
}

export function GoalRing({ metric, onPress }: GoalRingProps): ReactElement {
  const { formatMetric, formatMetricParts, formatSpokenMetric, units } = useFormatter();
  const { valueKey, goalKey } = GOAL_METRIC_KEYS[metric];
  const value = useTodayActivity((today) => today[valueKey]) ?? 0;
  const goal = useTodayActivity((today) => today[goalKey]) ?? 1;
  const { icon, color } = METRIC_STYLES[metric];
  const isMet = isGoalMet(metric, value, goal, units);
  const formatValue = (storedValue: number): string => formatMetricParts(metric, storedValue).value;
  const progressLabel = `${formatValue(value)} of ${formatSpokenMetric(metric, goal)}`;
  const label = isMet ? `${progressLabel}, goal reached` : progressLabel;

  return (
    <Pressable
      aria-label={label}
      accessibilityHint={`Shows ${getNextGoalMetric(metric)}`}
      onPress={onPress}
      testID="goal-ring"
      className="my-1 self-center rounded-full"
    >
      <ProgressRing progress={value / goal} color={color} label={label} size={RING_SIZE}>
        <Icon name={isMet ? 'checkmark-circle' : icon} color={color} size={24} />
        <AnimatedNumber
          key={metric}
          value={value}
          format={formatValue}
          maxWidth={CONTENT_WIDTH}
          testID="goal-ring-value"
        />
        <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
          of {formatMetric(metric, goal)}
        </Text>
        <MetricIndicator selectedMetric={metric} />
      </ProgressRing>
    </Pressable>
  );
}

export function GoalRingSkeleton(): ReactElement {
  return (
    <Skeleton
      height={RING_SIZE}
      width={RING_SIZE}
      radius={RING_SIZE / 2}
      className="my-1 self-center"
    />
  );
}

function MetricIndicator({ selectedMetric }: { selectedMetric: GoalMetric }): ReactElement {
  return (
    <View className="mt-2.5 flex-row gap-1">
      {GOAL_METRICS.map((metric) => (
        <View
          key={metric}
          className={clsx(
            'h-1.5 rounded-full',
            metric === selectedMetric ? 'w-4 bg-primary' : 'w-1.5 bg-border',
          )}
        />
      ))}
    </View>
  );
}
