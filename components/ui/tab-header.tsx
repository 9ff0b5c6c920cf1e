import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TYPOGRAPHY } from '@/lib/theme';

import { Text } from './text';

interface TabHeaderProps {
  title: string;
  /** A muted line above the title. */
  eyebrow?: string;
  /** Chips and compact or icon buttons. They wrap to a second line when the width is too small. */
  actions?: ReactNode;
}

/** The large header of a tab or a summary. Pass it as a `Screen`'s `header` or first child. */
export function TabHeader({ title, eyebrow, actions }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[62px] justify-end">
      {eyebrow && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={TYPOGRAPHY.title.maxScale}>
          {eyebrow}
        </Text>
      )}
      <View className="min-h-touch flex-row flex-wrap items-center justify-between gap-x-1.5 gap-y-2">
        <Text variant="title" isHeader className="shrink">
          {title}
        </Text>
        {actions && (
          <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View>
        )}
      </View>
    </View>
  );
}
