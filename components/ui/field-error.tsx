import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

/** The validation message beside a field. Screen readers announce it when it appears or changes. */
export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" color="danger" size={16} />
      </View>
      <Text role="alert" variant="small" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
