import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Sits at the bottom of a step's content, where it scrolls away for the keyboard. */
export function PrivacyNote(): ReactElement {
  return (
    <View className="mt-auto flex-row items-center justify-center gap-1.5 pt-2">
      <Icon name="lock-closed" size={14} color="muted" />
      <Text variant="caption" color="muted" className="shrink">
        No account. Your health data stays on this phone.
      </Text>
    </View>
  );
}
