import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAnimatedValue } from '@/components/ui/use-animated-value';
import { useTheme } from '@/contexts/theme-context';
import type { GoalMetric } from '@/domain/activity/goal-metrics';
import type { DateKey } from '@/domain/time';
import { isGoalMet } from '@/domain/units/conversions';
import { useFormatter } from '@/hooks/use-formatter';
import { applyOpacity, OPACITY } from '@/lib/theme';

export const STUB_HEIGHT = 6;
/** Keeps room for the check mark when one long day shrinks the scale. */
const MIN_GOAL_BAR_HEIGHT = 26;

interface WeekBarProps {
  date: DateKey;
  metric: GoalMetric;
  value: number;
  goal: number;
  /** In points, from `STUB_HEIGHT` to `plotHeight`. */
  height: number;
  plotHeight: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: (date: DateKey) => void;
}

export const WeekBar = memo(function WeekBar(props: WeekBarProps): ReactElement {
  const { date, metric, value, goal, height, plotHeight, isToday, isSelected, onPress } = props;
  const { colors } = useTheme();
  const { formatSpokenMetric, formatWeekday, units } = useFormatter();
  const isMet = isGoalMet(metric, value, goal, units);
  const color = colors[METRIC_STYLES[metric].color];
  const barHeight = useAnimatedValue(
    isMet ? Math.max(height, MIN_GOAL_BAR_HEIGHT) : height,
    STUB_HEIGHT,
  );
  const heightStyle = useAnimatedStyle(() => ({ height: barHeight.get() }));
  const backgroundColor = isMet ? color : applyOpacity(color, OPACITY.soft);
  const label = `${isToday ? 'Today' : formatWeekday(date, 'long')}, ${formatSpokenMetric(metric, value)}`;

  // In a narrow window the 44-point targets overlap slightly instead of overflowing the card.
  return (
    <View className="flex-1 items-center">
      <Pressable
        aria-label={isMet ? `${label}, goal reached` : label}
        onPress={() => onPress(date)}
        className="w-full items-center gap-1"
      >
        <View style={[styles.plot, { height: plotHeight }]}>
          <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]}>
            {isMet && <Icon name="checkmark-sharp" color="background" size={18} />}
          </Animated.View>
        </View>
        <View className={isSelected ? 'rounded-full bg-primary px-2' : 'px-2'}>
          <Text
            variant="caption"
            weight={isToday ? 'extrabold' : 'semibold'}
            color={getLabelColor(props)}
            maxFontSizeMultiplier={1.5}
          >
            {formatWeekday(date, 'narrow')}
          </Text>
        </View>
      </Pressable>
    </View>
  );
});

function getLabelColor({ isSelected, isToday }: WeekBarProps): 'background' | 'text' | 'muted' {
  if (isSelected) return 'background';
  return isToday ? 'text' : 'muted';
}

const styles = StyleSheet.create({
  plot: { width: '66%', maxWidth: 36, justifyContent: 'flex-end' },
  bar: { alignItems: 'center', paddingTop: 4, borderRadius: 10 },
});
