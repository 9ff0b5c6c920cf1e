import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { clampToLimits } from '@/domain/input/limits';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

/** In points. A scene takes the window's height minus `CONTENT_HEIGHT`, within these limits. */
const HEIGHT_LIMITS = { min: 96, max: 240 };
const CONTENT_HEIGHT = 560;

const FOOTPRINT_PATH =
  'M4 -128C42 -128 60 -88 60 -46C60 -14 50 8 44 26C41 35 35 38 26 38H-26C-35 38 -41 34 -43 25C-48 4 -56 -16 -56 -48C-56 -92 -34 -128 4 -128ZM-28 60H28C37 60 42 65 42 74V84C42 110 24 128 0 128C-24 128 -42 110 -42 84V74C-42 65 -37 60 -28 60Z';
const FOOTPRINT_LENGTH = 256;

interface SceneProps {
  color: ColorToken;
  /** SVG elements in a 320 × 200 coordinate system. */
  children: ReactNode;
}

/** A decorative drawing on a tint of `color`. */
export function Scene({ color, children }: SceneProps): ReactElement {
  const { colors } = useTheme();
  const height = clampToLimits(useWindowDimensions().height - CONTENT_HEIGHT, HEIGHT_LIMITS);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-card"
      style={{ backgroundColor: applyOpacity(colors[color], OPACITY.tint) }}
    >
      <Svg width="100%" height={height} viewBox="0 0 320 200" fill="none">
        {children}
      </Svg>
    </View>
  );
}

interface FootprintProps {
  x: number;
  y: number;
  /** In degrees clockwise from pointing up. */
  angle: number;
  length: number;
  isRight: boolean;
  fill: string;
  opacity?: number;
}

export function Footprint({
  x,
  y,
  angle,
  length,
  isRight,
  ...paint
}: FootprintProps): ReactElement {
  const scale = length / FOOTPRINT_LENGTH;
  const transform = `translate(${x} ${y}) rotate(${angle}) scale(${isRight ? -scale : scale} ${scale})`;
  return <Path d={FOOTPRINT_PATH} transform={transform} {...paint} />;
}

/** The app's mark: two footprints inside a ring. Its outer radius is 40 at a `scale` of 1. */
export function Mark({ x, y, scale }: { x: number; y: number; scale: number }): ReactElement {
  const { colors } = useTheme();
  const ring = { stroke: colors.steps, strokeWidth: 10, strokeLinecap: 'round' } as const;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-33.3 -10.8A35 35 0 0 1 0 -35" {...ring} opacity={OPACITY.tint} />
      <Path d="M0 -35A35 35 0 1 1 -33.3 -10.8" {...ring} />
      <Footprint x={-8.5} y={5} angle={-8} length={29} isRight={false} fill={colors.text} />
      <Footprint x={8.5} y={-4.5} angle={8} length={29} isRight fill={colors.text} />
    </G>
  );
}

/** A phone of 96 × 164 that shows the mark and a week of bars, with its top left at `x`, 18. */
export function Phone({ x }: { x: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} 18)`}>
      <Rect
        width={96}
        height={164}
        rx={20}
        fill={colors.background}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Rect x={36} y={9} width={24} height={6} rx={3} fill={colors.text} />
      <Mark x={48} y={64} scale={0.82} />
      {[16, 28, 22, 34, 26].map((height, index) => (
        <Rect
          key={height}
          x={15 + index * 14}
          y={146 - height}
          width={10}
          height={height}
          rx={4}
          fill={colors.steps}
          opacity={height > 24 ? 1 : OPACITY.soft}
        />
      ))}
    </G>
  );
}
