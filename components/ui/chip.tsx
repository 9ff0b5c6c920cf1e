import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { applyOpacity, type ColorToken, OPACITY } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const BASE_CLASS_NAME = 'max-w-full flex-row items-center justify-center gap-1.5 rounded-full';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** The colour of the icon, and of the border and tint when selected. Defaults to `text`. */
  color?: ColorToken;
  /** Defaults to `text`. */
  labelColor?: ColorToken;
  /** Without it the chip is a static badge of 32 points; with it, a control of 44. */
  onPress?: () => void;
  /** When defined, the chip has the role `selectionRole` and this checked state. */
  isSelected?: boolean;
  /** Defaults to `radio`. Use `checkbox` when several chips can be selected. */
  selectionRole?: 'radio' | 'checkbox';
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  /** Layout classes. In a column, add `self-start` or `self-center`. */
  className?: string;
  testID?: string;
}

export function Chip({
  label,
  icon,
  color = 'text',
  labelColor,
  onPress,
  isSelected,
  selectionRole = 'radio',
  accessibilityLabel = label,
  isDisabled,
  className,
  testID,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text
        variant={onPress ? 'small' : 'caption'}
        weight="semibold"
        color={labelColor}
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
        testID={testID}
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
    borderColor: colors[color],
    backgroundColor: applyOpacity(colors[color], OPACITY.tint),
  };
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      isDisabled={isDisabled}
      testID={testID}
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
