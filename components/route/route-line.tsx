import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Point } from '@/domain/walks/route-layout';

interface RouteLineProps {
  sections: readonly (readonly Point[])[];
  color: string;
  width: number;
}

/** The route as one SVG path, with no line between its sections. */
export function RouteLine({ sections, color, width }: RouteLineProps): ReactElement {
  const pathData = sections
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
