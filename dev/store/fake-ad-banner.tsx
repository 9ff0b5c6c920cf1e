import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function FakeAdBanner(): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon name="megaphone-outline" color="muted" />
      <Text variant="small" color="muted">
        Test ad
      </Text>
    </View>
  );
}
