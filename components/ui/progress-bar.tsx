import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/contexts/theme-context';
import type { ColorToken } from '@/lib/theme';

import { useAnimatedValue } from './use-animated-value';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  /** The text alternative. Omit it when adjacent text gives the value, to hide the bar instead. */
  label?: string;
  /** Defaults to `primary`. */
  color?: ColorToken;
  /** In points. Defaults to 6. */
  height?: number;
  /** Defaults to true. False leaves the unfilled part transparent. */
  hasTrack?: boolean;
  /** Layout classes, such as `flex-1` in a row. */
  className?: string;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  height = 6,
  hasTrack = true,
  className,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = clamp(progress, 0, 1) * 100;
  const animatedPercent = useAnimatedValue(percent);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={clsx('overflow-hidden rounded-full', hasTrack && 'bg-fill', className)}
    >
      <Animated.View
        style={[{ height, borderRadius: height / 2, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}
