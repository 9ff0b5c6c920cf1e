import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useIsNarrowWindow } from './use-is-narrow-window';

interface TileProps {
  icon: IconName;
  color: ColorToken;
  title: string;
  caption?: string;
  onPress: () => void;
  /** `card` (default) is bordered. `tinted` is centred on a tint of `color`, for a quick action. */
  variant?: 'card' | 'tinted';
  /** Defaults to "title, caption". */
  accessibilityLabel?: string;
}

/** A small pressable card. Put three in `<Columns gap={8}>`. */
export function Tile({
  icon,
  color,
  title,
  caption,
  onPress,
  variant = 'card',
  accessibilityLabel = caption ? `${title}, ${caption}` : title,
}: TileProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const isTinted = variant === 'tinted';

  return (
    <Pressable
      aria-label={accessibilityLabel}
      className={clsx(
        'grow gap-0.5 rounded-row py-3',
        isNarrow ? 'px-2' : 'px-3',
        isTinted ? 'items-center' : 'border border-border bg-surface',
      )}
      style={isTinted ? { backgroundColor: applyOpacity(colors[color], OPACITY.tint) } : undefined}
      onPress={onPress}
    >
      <Icon name={icon} color={color} size={22} />
      <Text variant={isNarrow ? 'small' : 'body'} weight="bold">
        {title}
      </Text>
      {caption && (
        <Text variant="caption" color={isTinted ? 'text' : 'muted'}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
}
