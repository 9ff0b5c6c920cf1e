import { type ReactElement, useId } from 'react';
import Animated, { clamp, useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useAnimatedValue } from '@/components/ui/use-animated-value';
import { useTheme } from '@/contexts/theme-context';
import { OPACITY } from '@/lib/theme';

const VIEW_WIDTH = 120;
const VIEW_HEIGHT = 184;
const GLASS_PATH = 'M4 0H116Q120 0 119.6 4L105 166Q103 184 85 184H35Q17 184 15 166L0.4 4Q0 0 4 0Z';
const WAVE_HEIGHT = 6;
/** The waves move sideways by this many wavelengths while the glass fills. */
const WAVE_CYCLE_COUNT = 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Returns the outline of the water at `level` (0 to 1). `phase` is a fraction of a wavelength. */
function createWavePath(level: number, phase: number): string {
  'worklet';
  const y = VIEW_HEIGHT + WAVE_HEIGHT - level * (VIEW_HEIGHT - WAVE_HEIGHT);
  const x = -((level * WAVE_CYCLE_COUNT + phase) % 1) * VIEW_WIDTH;
  const half = VIEW_WIDTH / 2;
  const curves = `q${half / 2} ${-WAVE_HEIGHT * 2} ${half} 0t${half} 0t${half} 0t${half} 0`;
  return `M${x} ${y}${curves}V${VIEW_HEIGHT * 2}H${x}Z`;
}

interface WaterGlassProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  /** In points. */
  width: number;
}

/** A decorative glass whose water rises to `progress`. */
export function WaterGlass({ progress, width }: WaterGlassProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const level = useAnimatedValue(clamp(progress, 0, 1));
  const backWaveProps = useAnimatedProps(() => ({ d: createWavePath(level.get(), 0.4) }));
  const frontWaveProps = useAnimatedProps(() => ({ d: createWavePath(level.get(), 0) }));

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={GLASS_PATH} />
        </ClipPath>
      </Defs>
      <Path d={GLASS_PATH} fill={colors.water} fillOpacity={OPACITY.tint} />
      <G clipPath={`url(#${clipId})`} fill={colors.water}>
        <AnimatedPath animatedProps={backWaveProps} fillOpacity={OPACITY.soft} />
        <AnimatedPath animatedProps={frontWaveProps} />
      </G>
    </Svg>
  );
}
