import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';

const VARIANTS = {
  secondary: { className: 'bg-fill', color: 'text' },
  primary: { className: 'bg-primary', color: 'background' },
  floating: { className: 'border border-border bg-background', color: 'text' },
  plain: { className: '', color: 'text' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  /** What the button does. It is all that a screen reader can announce. */
  label: string;
  onPress: () => void;
  /** Defaults to `secondary`. Use `floating` on top of a map. */
  variant?: keyof typeof VARIANTS;
  /** Overrides the variant's icon colour. */
  color?: ColorToken;
  isDisabled?: boolean;
}

/** A round button of 44 points that shows only an icon. */
export function IconButton({
  icon,
  label,
  variant = 'secondary',
  color = VARIANTS[variant].color,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full',
        VARIANTS[variant].className,
      )}
      {...pressableProps}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
