import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from '@/domain/widget/content';
import type { ColorScheme, ThemeColors } from '@/lib/theme';

/** Both are absent in the placeholder that iOS draws before the first timeline. */
export interface IosWidgetProps {
  content?: WidgetContent;
  palettes?: Record<ColorScheme, ThemeColors>;
}

/**
 * The 'widget' directive turns this function into source text that the widget extension evaluates.
 * It can use only its parameters and the exports of @expo/ui, under their original names.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { content, palettes } = props;
  if (!content || !palettes) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Paceful</Text>;
  }

  const colors = palettes[environment.colorScheme ?? 'light'];
  const isWide = environment.widgetFamily === 'systemMedium';
  const hasDetailsBelow = !isWide && content.details.length > 0;
  const symbols = { distance: 'location.fill', calories: 'flame.fill' } as const;

  function renderText(text: string, size: number, color: string): ReactElement {
    const weight = size > 13 ? 'heavy' : 'semibold';
    return (
      <Text
        modifiers={[
          font({ size, weight, design: 'rounded' }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.6),
        ]}
      >
        {text}
      </Text>
    );
  }

  const details = content.details.map((detail) => (
    <HStack key={detail.metric} spacing={6}>
      <Image
        systemName={symbols[detail.metric]}
        size={isWide ? 16 : 11}
        color={colors[detail.metric]}
      />
      {renderText(detail.text, isWide ? 20 : 13, colors.text)}
    </HStack>
  ));

  return (
    <HStack
      spacing={20}
      modifiers={[
        containerBackground(colors.surface, 'widget'),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      <VStack alignment="leading" spacing={1}>
        <HStack spacing={6}>
          <Image systemName="shoeprints.fill" size={13} color={colors.steps} />
          {renderText(content.header, 13, colors.muted)}
        </HStack>
        <Spacer minLength={0} />
        {renderText(content.steps, hasDetailsBelow ? 28 : 38, colors.text)}
        {renderText(content.caption, 13, colors.muted)}
        <Spacer minLength={4} />
        <ProgressView value={content.progress} modifiers={[tint(colors.steps)]} />
        {hasDetailsBelow && <Spacer minLength={4} />}
        {hasDetailsBelow && details}
      </VStack>
      {isWide && details.length > 0 && (
        <VStack alignment="leading" spacing={12}>
          {details}
        </VStack>
      )}
    </HStack>
  );
}
