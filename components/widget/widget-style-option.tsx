import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/runtime-context';
import type { WidgetStyle } from '@/domain/profile';
import { createWidgetContent } from '@/domain/widget/content';
import type { WidgetSnapshot } from '@/domain/widget/snapshot';

import { WidgetPreview } from './widget-preview';

const STYLE_LABELS: Record<WidgetStyle, string> = { steps: 'Steps only', full: 'All activity' };

interface WidgetStyleOptionProps {
  widgetStyle: WidgetStyle;
  snapshot: WidgetSnapshot;
  onPress(): void;
}

/** A radio button that previews `snapshot` in `widgetStyle`. */
export function WidgetStyleOption({
  widgetStyle,
  snapshot,
  onPress,
}: WidgetStyleOptionProps): ReactElement {
  const { locale } = useServices();
  const isSelected = snapshot.style === widgetStyle;
  const content = createWidgetContent(
    { ...snapshot, style: widgetStyle },
    snapshot.takenAtMs,
    locale,
  );

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${STYLE_LABELS[widgetStyle]}: ${content.accessibilityLabel}`}
      onPress={onPress}
      className="grow gap-2"
    >
      <Card isSelected={isSelected} className="grow">
        <WidgetPreview content={content} />
      </Card>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'text' : 'muted'}
        />
        <Text variant="small" weight="bold" className="shrink">
          {STYLE_LABELS[widgetStyle]}
        </Text>
      </View>
    </Pressable>
  );
}
