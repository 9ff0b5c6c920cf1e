import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChartText } from '@/components/charts/chart-labels';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SCALE_MARKER_SIZE, ScaleMarker } from '@/components/ui/scale-marker';
import { Text } from '@/components/ui/text';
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
  const thresholds = SCALE_SEGMENTS.slice(1).map(({ category, min }) => ({
    name: BMI_CATEGORY_STYLES[category].label,
    text: formatter.formatTrimmedNumber(min, 1),
    percent: toScalePercent(min),
  }));
  const description = thresholds.map(({ name, text }) => `${name} from ${text}`).join(', ');

  return (
    <View accessible role="img" aria-label={`BMI scale: ${description}`} className="gap-1">
      <View className="flex-row items-center" style={{ height: SCALE_MARKER_SIZE }}>
        {SCALE_SEGMENTS.map(({ category, min, max }) => {
          const opacity = category === getBmiCategory(bmi) ? 1 : OPACITY.soft;
          const color = applyOpacity(colors[BMI_CATEGORY_STYLES[category].color], opacity);
          return (
            <View key={category} style={{ flex: max - min }}>
              <View className="mx-px h-2.5 rounded-full" style={{ backgroundColor: color }} />
            </View>
          );
        })}
        <ScaleMarker percent={toScalePercent(bmi)} />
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
