import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Button, type ButtonAction } from './button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  /** The metric colour of the icon. Without it the icon is grey. */
  color?: ColorToken;
  title: string;
  /** One sentence that says what to do next. */
  message: string;
  action?: ButtonAction;
  /** Use `secondary` when the screen already has a filled button. */
  actionVariant?: 'primary' | 'secondary';
}

/** An empty, error or permission state. It centres itself in the free space of a screen or card. */
export function EmptyState({
  icon,
  color,
  title,
  message,
  action,
  actionVariant,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-2 py-6">
      <IconBadge icon={icon} color={color} size={64} />
      <Text variant="heading" size={20} isHeader className="mt-4 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-1.5 max-w-[320px] text-center">
        {message}
      </Text>
      {action && (
        <View className="mt-5 min-w-[220px] max-w-full">
          <Button {...action} variant={actionVariant} />
        </View>
      )}
    </View>
  );
}
