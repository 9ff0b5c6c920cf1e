import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

/** The title shares one row with two buttons, so it cannot follow the font scale further. */
const MAX_TITLE_SCALE = 1.5;

const NAVIGATION_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimise' },
} as const;

interface StackHeaderProps {
  title?: string;
  /** Selects the icon and label of the leading button. Defaults to `back`. */
  navigation?: keyof typeof NAVIGATION_BUTTONS;
  /** Defaults to going back, or to Home when the screen was opened by a link. */
  onNavigate?: () => void;
  /** An `IconButton`, or a `text` button when there is no title. */
  action?: ReactNode;
}

/** The header of a pushed or modal screen. Pass it as a `Screen`'s `header`. */
export function StackHeader({
  title,
  navigation = 'back',
  onNavigate = navigateBack,
  action,
}: StackHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton {...NAVIGATION_BUTTONS[navigation]} onPress={() => onNavigate()} />
      {title && (
        <Text
          variant="heading"
          isHeader
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          className="flex-1 text-center"
        >
          {title}
        </Text>
      )}
      <View className="min-w-touch shrink items-end">{action}</View>
    </View>
  );
}

/** Returns to the previous screen, or to Home when there is none. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
