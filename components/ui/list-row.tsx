import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { useIsLargeText } from './font-scaling';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useIsNarrowWindow } from './use-is-narrow-window';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-gap py-2.5';

export interface ListRowProps extends Pick<
  ViewProps,
  'role' | 'aria-checked' | 'accessibilityHint'
> {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. It moves below the title at a large font scale. */
  value?: string;
  /** Omitted in a narrow window at a large font scale, where a long word needs its width. */
  icon?: IconName;
  iconColor?: ColorToken;
  /** Makes the row a button. */
  onPress?: () => void;
  /** Defaults to true for a pressable row that has neither `trailing` nor `isDanger`. */
  hasChevron?: boolean;
  /** An element at the end of the row. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** Draws the icon and the title in the danger colour. */
  isDanger?: boolean;
  isDisabled?: boolean;
  /** The label of a pressable row. Defaults to "title, subtitle, value". */
  accessibilityLabel?: string;
}

/** A row of a `ListGroup`. It has no side padding of its own. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  onPress,
  trailing,
  isDanger = false,
  iconColor = isDanger ? 'danger' : 'text',
  hasChevron = Boolean(onPress) && !trailing && !isDanger,
  isDisabled,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...viewProps
}: ListRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const hasRoomForIcon = !(useIsNarrowWindow() && isStacked);
  const content = (
    <>
      {icon && hasRoomForIcon && <Icon name={icon} color={iconColor} />}
      <View className={clsx('flex-1', !isStacked && 'flex-row items-center gap-gap')}>
        <View className={isStacked ? undefined : 'flex-1'}>
          <Text weight="bold" color={isDanger ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {value && (
          <Text
            variant="small"
            color="muted"
            className={isStacked ? undefined : 'max-w-[55%] text-right'}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );

  return onPress ? (
    <Pressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      isDisabled={isDisabled}
      className={ROW_CLASS_NAME}
      {...viewProps}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible={!trailing} className={ROW_CLASS_NAME} {...viewProps}>
      {content}
    </View>
  );
}
