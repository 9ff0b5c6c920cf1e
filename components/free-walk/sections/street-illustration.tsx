import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import type { Point } from '@/domain/walks/route-layout';
import { OPACITY } from '@/lib/theme';

/** All coordinates are in points from `center`, which lies on a crossing. */
const STREET_OFFSETS = Array.from({ length: 15 }, (_, index) => (index - 7) * 72);
const STREETS_PATH = STREET_OFFSETS.map((offset) => `M${offset} -540V540M-540 ${offset}H540`).join(
  '',
);
const RIVER_PATH = 'M-340 -60C-200 -70 -170 -190 -40 -240S120 -400 160 -540';
const ROUTE_PATH = 'M0 0H120Q144 0 144 -24V-120Q144 -144 120 -144H72';
const ROUTE_END = { cx: 72, cy: -144 };
const PARKS = [
  { x: 4, y: -140, width: 136, height: 136 },
  { x: -212, y: 76, width: 136, height: 64 },
];

interface StreetIllustrationProps {
  /** The position of the marker, from the top left corner of the parent. */
  center: Point;
  /** Adds a dotted route that starts at `center`. */
  hasRoute: boolean;
}

/** A decorative map of an invented town. It fills its parent. */
export function StreetIllustration({ center, hasRoute }: StreetIllustrationProps): ReactElement {
  const { background, distance, fill, steps, water } = useTheme().colors;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: fill }]}>
      <Svg width="100%" height="100%">
        <G transform={`translate(${center.x} ${center.y}) rotate(-14)`} fill="none">
          <Path d={RIVER_PATH} stroke={water} strokeWidth={30} opacity={OPACITY.tint} />
          <Path d={STREETS_PATH} stroke={background} strokeWidth={7} />
          {PARKS.map((park) => (
            <G key={park.x}>
              <Rect {...park} fill={fill} />
              <Rect {...park} rx={14} fill={steps} opacity={OPACITY.tint} />
            </G>
          ))}
          {hasRoute && (
            <>
              <Path
                d={ROUTE_PATH}
                stroke={distance}
                strokeWidth={5}
                strokeLinecap="round"
                strokeDasharray="0.1 11"
              />
              <Circle {...ROUTE_END} r={7} fill={background} stroke={distance} strokeWidth={4} />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
