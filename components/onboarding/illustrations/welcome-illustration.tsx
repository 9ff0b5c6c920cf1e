import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';

import { Mark, Scene } from './scene';

const ROUTE_PATH = 'M26 152C40 96 70 176 110 130S180 70 214 84S262 124 292 68';
const PIN_PATH = 'M292 68C284 58 279 52 279 44A13 13 0 0 1 305 44C305 52 300 58 292 68Z';

export function WelcomeIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Scene color="steps">
      <Path
        d={ROUTE_PATH}
        stroke={colors.steps}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray={[0.1, 11]}
      />
      <Circle
        cx={26}
        cy={152}
        r={7}
        fill={colors.background}
        stroke={colors.steps}
        strokeWidth={4}
      />
      <Path d={PIN_PATH} fill={colors.text} />
      <Circle cx={292} cy={44} r={5} fill={colors.background} />
      <Circle cx={160} cy={100} r={74} fill={colors.background} />
      <Mark x={160} y={100} scale={1.55} />
    </Scene>
  );
}
