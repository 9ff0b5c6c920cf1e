import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ChartText } from '@/components/charts/chart-labels';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useAnimatedValue } from '@/components/ui/use-animated-value';
import { useProfile } from '@/contexts/profile-context';
import { useTheme } from '@/contexts/theme-context';
import { BMI_THRESHOLDS, type BmiCategory, calculateBmi, getBmiCategory } from '@/domain/body/bmi';
import { clampToLimits } from '@/domain/input/limits';
import { useFormatter } from '@/hooks/use-formatter';
import { applyOpacity, OPACITY } from '@/lib/theme';

import { BMI_CATEGORY_STYLES } from '../bmi-categories';

const SCALE_LIMITS = { min: 15, max: 35 };
const SCALE_SEGMENTS: { category: BmiCategory; min: number; max: number }[] = [
  { category: 'under', min: SCALE_LIMITS.min, max: BMI_THRESHOLDS.normal },
  { category: 'normal', min: BMI_THRESHOLDS.normal, max: BMI_THRESHOLDS.over },
  { category: 'over', min: BMI_THRESHOLDS.over, max: BMI_THRESHOLDS.obese },
  { category: 'obese', min: BMI_THRESHOLDS.obese, max: SCALE_LIMITS.max },
];
/** In points. */
const MARKER_SIZE = 22;

export function BmiCard(): ReactElement {
  const formatter = useFormatter();
  const bmi = calculateBmi(useProfile());
  const { label, icon, color } = BMI_CATEGORY_STYLES[getBmiCategory(bmi)];

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-gap">
        <View accessible>
          <Text variant="caption" color="muted">
            BMI
          </Text>
          <Text variant="display">{formatter.formatBmi(bmi)}</Text>
        </View>
        <Chip label={label} icon={icon} color={color} labelColor={color} />
      </View>
      <BmiScale bmi={bmi} />
    </Card>
  );
}

function BmiScale({ bmi }: { bmi: number }): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const markerPercent = useAnimatedValue(toScalePercent(bmi), toScalePercent(bmi));
  const markerStyle = useAnimatedStyle(() => ({ left: `${markerPercent.get()}%` }));
  const thresholds = SCALE_SEGMENTS.slice(1).map(({ category, min }) => ({
    name: BMI_CATEGORY_STYLES[category].label,
    text: formatter.formatTrimmedNumber(min, 1),
    percent: toScalePercent(min),
  }));
  const description = thresholds.map(({ name, text }) => `${name} from ${text}`).join(', ');

  return (
    <View accessible role="img" aria-label={`BMI scale: ${description}`} className="gap-1">
      <View className="flex-row items-center" style={{ height: MARKER_SIZE }}>
        {SCALE_SEGMENTS.map(({ category, min, max }) => {
          const opacity = category === getBmiCategory(bmi) ? 1 : OPACITY.soft;
          const color = applyOpacity(colors[BMI_CATEGORY_STYLES[category].color], opacity);
          return (
            <View key={category} style={{ flex: max - min }}>
              <View className="mx-px h-2.5 rounded-full" style={{ backgroundColor: color }} />
            </View>
          );
        })}
        <Animated.View
          style={[
            styles.marker,
            { backgroundColor: colors.primary, borderColor: colors.surface },
            markerStyle,
          ]}
        />
      </View>
      <View className="h-5">
        {thresholds.map(({ text, percent }) => (
          <ChartText
            key={text}
            className="absolute -ml-6 w-12 text-center"
            style={{ left: `${percent}%` }}
          >
            {text}
          </ChartText>
        ))}
      </View>
    </View>
  );
}

function toScalePercent(bmi: number): number {
  const { min, max } = SCALE_LIMITS;
  return ((clampToLimits(bmi, SCALE_LIMITS) - min) / (max - min)) * 100;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
