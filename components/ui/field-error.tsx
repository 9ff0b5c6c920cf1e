import { clsx } from 'clsx';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface FieldErrorProps {
  message: string;
  className?: string;
}

/** The validation message beside a field. Screen readers announce it when it appears or changes. */
export function FieldError({ message, className }: FieldErrorProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View className={clsx('flex-row gap-1.5', className)}>
      <View className="pt-0.5">
        <Icon name="alert-circle" color="danger" size={16} />
      </View>
      <Text role="alert" variant="small" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
