import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';

import { Phone, Scene } from './scene';

const HEART_PATH =
  'M78 118C64 108 58 101 58 93A10.5 10.5 0 0 1 78 89A10.5 10.5 0 0 1 98 93C98 101 92 108 78 118Z';

export function HealthIllustration(): ReactElement {
  const { colors } = useTheme();
  const line = { stroke: colors.distance, strokeWidth: 4, strokeLinecap: 'round' } as const;
  return (
    <Scene color="distance">
      <Rect x={58} y={30} width={40} height={140} rx={14} fill={colors.distance} />
      <Rect x={110} y={84} width={8} height={18} rx={3} fill={colors.text} />
      <Rect
        x={44}
        y={60}
        width={68}
        height={80}
        rx={20}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Path d={HEART_PATH} fill={colors.danger} />
      <Path d="M132 100H160" {...line} strokeDasharray={[0.1, 9]} />
      <Path d="M163 92L171 100L163 108" {...line} strokeLinejoin="round" />
      <Phone x={186} />
    </Scene>
  );
}
