import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Spinner } from './spinner';
import { Text, type TextProps } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'background', weight: 'bold' },
  secondary: { className: 'bg-fill', color: 'text', weight: 'bold' },
  danger: { className: 'bg-fill', color: 'danger', weight: 'bold' },
  floating: {
    className: 'border border-border bg-background',
    color: 'text',
    weight: 'bold',
  },
  text: { className: '', color: 'text', weight: 'semibold' },
} satisfies Record<string, { className: string; color: ColorToken; weight: TextProps['weight'] }>;

const SIZES = {
  large: { className: 'min-h-14', padding: 'px-3.5', textVariant: 'heading', iconSize: 19 },
  compact: { className: '', padding: 'px-[18px]', textVariant: 'body', iconSize: 18 },
} as const;

/** The label and handler of a button that another control renders. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
}

interface ButtonProps extends ButtonAction {
  /** Defaults to `primary`, of which a screen has one. Use `floating` on a map or a tint. */
  variant?: keyof typeof VARIANTS;
  /** `large` is 56 points high and `compact` 44. The default is `large`, or `compact` for `text`. */
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, as in "Start day 4". */
  accessibilityLabel?: string;
  /** Layout classes. The button fills the width of a column unless it has `self-start`. */
  className?: string;
}

/** A pill button. While `isLoading` it shows a spinner and ignores presses. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = variant === 'text' ? 'compact' : 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { color, weight } = VARIANTS[variant];
  const { padding, textVariant, iconSize } = SIZES[size];

  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      className={clsx(
        // A pill on one line. `rounded-full` would turn a wrapped label's button into an oval.
        'flex-row items-center justify-center gap-1.5 rounded-[28px] py-1.5',
        VARIANTS[variant].className,
        SIZES[size].className,
        variant === 'text' ? 'px-1' : padding,
        className,
      )}
    >
      {isLoading && (
        <View aria-hidden>
          <Spinner color={color} />
        </View>
      )}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} weight={weight} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
