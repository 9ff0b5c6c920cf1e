import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const BENEFITS = [
  'A new plan whenever you like',
  'Each week builds on your last',
  'No ads with Premium',
];

export function PremiumBenefits(): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="title" isHeader>
        Keep your weeks coming
      </Text>
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2.5">
          <Icon name="checkmark-circle" color="success" size={22} />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
