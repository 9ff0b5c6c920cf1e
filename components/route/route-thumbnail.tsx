import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import type { RouteSections } from '@/domain/distance/display-route';
import { layOutRoute } from '@/domain/walks/route-layout';

import { RouteLine } from './route-line';

const PADDING_RATIO = 0.17;

interface RouteThumbnailProps {
  /** A walk's `thumbnailRoute`. */
  sections: RouteSections;
  /** The side of the square, in points. */
  size: number;
}

/** A decorative outline of a route, on a transparent background. It is blank for an empty route. */
export function RouteThumbnail({ sections, size }: RouteThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const padding = size * PADDING_RATIO;
  const side = size - 2 * padding;
  const layout = layOutRoute(sections, { x: padding, y: padding, width: side, height: side });
  const start = layout?.sections[0]?.[0];
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        {layout && <RouteLine sections={layout.sections} color={colors.distance} width={2.5} />}
        {start && <Circle cx={start.x} cy={start.y} r={3} fill={colors.distance} />}
      </Svg>
    </View>
  );
}
