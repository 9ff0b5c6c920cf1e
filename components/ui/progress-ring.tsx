import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

import { useAnimatedValue } from './use-animated-value';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const MAX_LAP_COUNT = 2;
/** The width of the outline that separates the second lap from the first. */
const OUTLINE_WIDTH = 3;

interface ProgressRingProps {
  /** 1 is a full ring. From 1 to 2 a second lap is drawn on top of the first. */
  progress: number;
  color: ColorToken;
  /** The text alternative, such as "6,240 of 8,000 steps". It replaces the children's text. */
  label: string;
  /** The outer diameter in points. */
  size: number;
  /** Defaults to 20. */
  strokeWidth?: number;
  /** Centred in the ring. It must not contain a control. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  color,
  label,
  size,
  strokeWidth = 20,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const lapProgress = useAnimatedValue(clamp(progress, 0, MAX_LAP_COUNT));
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const arc = { ...circle, lapProgress };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clamp(progress, 0, 1) * 100)}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={applyOpacity(colors[color], OPACITY.tint)} />
          <LapArc {...arc} lapIndex={0} stroke={colors[color]} />
          <LapArc
            {...arc}
            lapIndex={1}
            stroke={colors.background}
            strokeWidth={strokeWidth + 2 * OUTLINE_WIDTH}
          />
          <LapArc {...arc} lapIndex={1} stroke={colors[color]} />
          <LapArc {...arc} lapIndex={1} stroke={applyOpacity(colors.text, OPACITY.soft)} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface LapArcProps {
  cx: number;
  cy: number;
  r: number;
  stroke: string;
  strokeWidth: number;
  lapIndex: number;
  lapProgress: SharedValue<number>;
}

function LapArc({ lapIndex, lapProgress, ...circleProps }: LapArcProps): ReactElement {
  const circumference = 2 * Math.PI * circleProps.r;
  const animatedProps = useAnimatedProps(() => {
    const fraction = clamp(lapProgress.get() - lapIndex, 0, 1);
    // A round cap would draw a dot for an arc of length 0.
    return { strokeDashoffset: circumference * (1 - fraction), opacity: fraction > 0 ? 1 : 0 };
  });

  return (
    <AnimatedCircle
      {...circleProps}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
