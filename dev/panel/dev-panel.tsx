import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import type { DevEnvironment } from '../dev-environment';
import { SimulatedWalker } from '../simulated/walk-simulation';
import { PhoneControls } from './phone-controls';
import { StandInControls } from './stand-in-controls';

/** A handle in the right gutter that opens the controls over the lower part of the app. */
export function DevPanel({ environment }: { environment: DevEnvironment }): ReactElement {
  const { phone } = environment;
  const [isOpen, setIsOpen] = useState(false);
  const [walker] = useState(() => phone && new SimulatedWalker(phone));

  if (!isOpen) {
    return (
      <View className="absolute right-0 top-[30%]" testID="dev-panel-handle">
        <Pressable
          aria-label="Open dev panel"
          onPress={() => setIsOpen(true)}
          className="!min-w-0 justify-center rounded-l-lg bg-fill px-0.5"
        >
          <Icon name="construct" size={14} color="muted" />
        </Pressable>
      </View>
    );
  }
  return (
    <View className="absolute inset-x-0 bottom-0 h-1/2 border-t border-border bg-surface">
      <View className="flex-row items-center justify-between px-gutter py-2">
        <Text variant="heading" isHeader>
          Dev panel
        </Text>
        <IconButton icon="close" label="Close dev panel" onPress={() => setIsOpen(false)} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {phone && walker && <PhoneControls phone={phone} walker={walker} />}
        <StandInControls environment={environment} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 40 },
});
