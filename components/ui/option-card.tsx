import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Card } from './card';
import { useIsLargeText } from './font-scaling';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  /** Bold text at the end of the row, such as a price. */
  value?: string;
  /** An icon at the end of the row. A large font scale omits it. */
  icon?: IconName;
  iconColor?: ColorToken;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A radio button as a card, named "title, subtitle, value". Group them in a `radiogroup` view. */
export function OptionCard({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  isSelected,
  ...cardProps
}: OptionCardProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      isSelected={isSelected}
      className="flex-row items-center gap-gap"
      {...cardProps}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'text' : 'muted'}
        size={24}
      />
      <View className={clsx('flex-1', !isStacked && 'flex-row items-center gap-gap')}>
        <View className={isStacked ? undefined : 'flex-1'}>
          <Text weight="bold">{title}</Text>
          {subtitle && (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {value && <Text variant="heading">{value}</Text>}
      </View>
      {icon && !isStacked && <Icon name={icon} color={iconColor} size={22} />}
    </Card>
  );
}
