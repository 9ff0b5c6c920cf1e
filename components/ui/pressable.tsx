import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'disabled' | 'style'
> {
  children: ReactNode;
  /** Dims the control and ignores presses. */
  isDisabled?: boolean;
  className?: string;
  /** NativeWind drops the function form of `style`, so only objects are accepted. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button of at least 44 × 44 points that dims while pressed. */
export function Pressable({
  role = 'button',
  isDisabled = false,
  className,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <NativePressable
      role={role}
      disabled={isDisabled}
      className={clsx('min-h-11 min-w-11 active:opacity-60', isDisabled && 'opacity-40', className)}
      {...pressableProps}
    />
  );
}
