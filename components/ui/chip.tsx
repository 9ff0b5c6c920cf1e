import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const BASE_CLASS_NAME = 'max-w-full flex-row items-center justify-center gap-1.5 rounded-card';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Colours the icon and tints a selected chip. Without it a selected chip is filled. */
  color?: ColorToken;
  /** Defaults to `text`. */
  labelColor?: ColorToken;
  /** Without it the chip is a static badge of 32 points; with it, a control of 44. */
  onPress?: () => void;
  /** When defined, the chip is a radio button with this checked state. */
  isSelected?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Layout classes. In a column, add `self-start` or `self-center`. */
  className?: string;
}

export function Chip({
  label,
  icon,
  color,
  labelColor,
  onPress,
  isSelected,
  accessibilityLabel = label,
  className,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isFilled = isSelected && !color;
  const content = (
    <>
      {icon && <Icon name={icon} color={isFilled ? 'background' : color} size={16} />}
      <Text
        variant={onPress ? 'small' : 'caption'}
        weight="semibold"
        color={isFilled ? 'background' : labelColor}
        className="shrink"
      >
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        role="group"
        aria-label={accessibilityLabel}
        className={clsx(
          BASE_CLASS_NAME,
          'min-h-8 border border-border bg-background px-3 py-1',
          className,
        )}
      >
        {content}
      </View>
    );
  }

  const selectedStyle = {
    borderColor: colors[color ?? 'primary'],
    backgroundColor: color ? applyOpacity(colors[color], OPACITY.tint) : colors.primary,
  };
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        BASE_CLASS_NAME,
        isSelected ? 'border-2 px-[13px]' : 'border border-border bg-background px-[14px]',
        className,
      )}
      style={isSelected ? selectedStyle : undefined}
    >
      {content}
    </Pressable>
  );
}
