import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { OPACITY } from '@/lib/theme';

import { Footprint, Phone, Scene } from './scene';

const TRAIL = [
  { x: 32, y: 150, angle: 34, opacity: 0.25 },
  { x: 72, y: 136, angle: 52, opacity: 0.45 },
  { x: 84, y: 92, angle: 44, opacity: 0.7 },
  { x: 126, y: 84, angle: 64, opacity: 1 },
];

export function MotionIllustration(): ReactElement {
  const { colors } = useTheme();
  const wave = { stroke: colors.steps, strokeWidth: 4, strokeLinecap: 'round' } as const;
  return (
    <Scene color="steps">
      {TRAIL.map((footprint, index) => (
        <Footprint
          key={footprint.x}
          {...footprint}
          length={40}
          isRight={index % 2 === 1}
          fill={colors.steps}
        />
      ))}
      <Phone x={166} />
      <Path d="M276 82Q286 100 276 118" {...wave} />
      <Path d="M289 70Q306 100 289 130" {...wave} opacity={OPACITY.soft} />
    </Scene>
  );
}
