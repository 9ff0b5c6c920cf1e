import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const NARROW_WINDOW_WIDTH = 360;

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
  isDisabled?: boolean;
  testID?: string;
}

/** A small pressable card. Put three in `<Columns gap={8}>`. */
export function Tile({
  icon,
  color,
  title,
  caption,
  variant = 'card',
  accessibilityLabel = caption ? `${title}, ${caption}` : title,
  ...pressableProps
}: TileProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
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
      {...pressableProps}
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
