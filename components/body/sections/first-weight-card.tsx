import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { OPACITY } from '@/lib/theme';

import { WeightHeader } from './weight-header';

/** It ends level with its start, because a lower weight is not every walker's aim. */
const LINE_PATH = 'M24 44C56 44 62 28 94 28S132 58 164 58 202 34 234 34 272 44 304 44';
const FUTURE_POINTS = [
  { cx: 94, cy: 28 },
  { cx: 164, cy: 58 },
  { cx: 234, cy: 34 },
  { cx: 304, cy: 44 },
];

/** Replaces the chart while there is only one weight, which has no trend. */
export function FirstWeightCard(): ReactElement {
  const { weight, surface } = useTheme().colors;
  return (
    <Card className="gap-2">
      <WeightHeader>
        <Chip icon="flag" color="weight" label="Starting point" />
      </WeightHeader>
      <View aria-hidden>
        <Svg width="100%" height={88} viewBox="0 0 316 88">
          <Path
            d={LINE_PATH}
            fill="none"
            stroke={weight}
            strokeOpacity={OPACITY.soft}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="0.1 8"
          />
          {FUTURE_POINTS.map((point) => (
            <Circle
              key={point.cx}
              {...point}
              r={5}
              fill={surface}
              stroke={weight}
              strokeOpacity={OPACITY.soft}
              strokeWidth={2}
            />
          ))}
          <Circle cx={24} cy={44} r={20} fill={weight} opacity={OPACITY.tint} />
          <Circle cx={24} cy={44} r={9} fill={weight} stroke={surface} strokeWidth={3} />
        </Svg>
      </View>
      <Text variant="small" color="muted">
        Add another weight to see your trend. Once a week is plenty.
      </Text>
    </Card>
  );
}
