import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Pressable } from './pressable';

/** The selected border is 1 point wider, so its padding is 1 point less and content stays put. */
const VARIANTS = {
  card: { base: 'rounded-card', idle: 'p-[15px]', selected: 'p-[14px]' },
  row: { base: 'rounded-row', idle: 'px-[13px] py-[10px]', selected: 'px-[12px] py-[9px]' },
  flush: { base: 'overflow-hidden rounded-card', idle: '', selected: '' },
};

interface CardProps extends Omit<ViewProps, 'hitSlop'> {
  /** `card` (default) has padding 16, `row` is tighter for a list item, `flush` has none and clips. */
  variant?: keyof typeof VARIANTS;
  /** Makes the whole card a button. Such a card must not contain another control. */
  onPress?: () => void;
  /** Draws a strong border. Also give the state in text or with `aria-checked`. */
  isSelected?: boolean;
  /** Applies only with `onPress`. */
  isDisabled?: boolean;
  /** Layout classes, such as `gap-3` or `flex-row items-center`. Set padding with `variant`. */
  className?: string;
}

export function Card({
  variant = 'card',
  onPress,
  isSelected = false,
  isDisabled,
  className,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { base, idle, selected } = VARIANTS[variant];
  const cardClassName = clsx(
    'bg-surface',
    base,
    isSelected ? ['border-2 border-primary', selected] : ['border border-border', idle],
    className,
  );

  return onPress ? (
    <Pressable onPress={onPress} isDisabled={isDisabled} className={cardClassName} {...viewProps}>
      {children}
    </Pressable>
  ) : (
    <View className={cardClassName} {...viewProps}>
      {children}
    </View>
  );
}
