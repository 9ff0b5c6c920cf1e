import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { OPACITY } from '@/lib/theme';

import { Footprint, Scene } from './scene';

const DROP_PATH = 'M0 -10C5 -4 7.5 -0.5 7.5 3A7.5 7.5 0 0 1 -7.5 3C-7.5 -0.5 -5 -4 0 -10Z';

export function NotificationsIllustration(): ReactElement {
  const { colors } = useTheme();
  const symbolColor = colors.background;
  return (
    <Scene color="water">
      <Banner x={30} y={16} color={colors.steps}>
        <Footprint x={-4.5} y={2.5} angle={-8} length={16} isRight={false} fill={symbolColor} />
        <Footprint x={4.5} y={-2.5} angle={8} length={16} isRight fill={symbolColor} />
      </Banner>
      <Banner x={62} y={75} color={colors.water}>
        <Path d={DROP_PATH} fill={symbolColor} />
      </Banner>
      <Banner x={40} y={134} color={colors.weight}>
        <Rect x={-8.5} y={-8.5} width={17} height={17} rx={5} fill={symbolColor} />
        <Path d="M-4 -3Q0 -6 4 -3" stroke={colors.weight} strokeWidth={3} strokeLinecap="round" />
      </Banner>
    </Scene>
  );
}

interface BannerProps {
  x: number;
  y: number;
  color: string;
  /** A symbol centred on the origin. */
  children: ReactNode;
}

function Banner({ x, y, color, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={228} height={50} rx={18} fill={colors.background} />
      <Circle cx={27} cy={25} r={16} fill={color} />
      <G transform="translate(27 25)">{children}</G>
      <Rect x={54} y={14} width={78} height={8} rx={4} fill={colors.text} />
      <Rect
        x={54}
        y={29}
        width={134}
        height={7}
        rx={3.5}
        fill={colors.muted}
        opacity={OPACITY.soft}
      />
      <Circle cx={210} cy={18} r={4} fill={color} />
    </G>
  );
}
