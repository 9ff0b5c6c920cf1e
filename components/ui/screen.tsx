import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme';

import { ToastHost } from './toast-host';
import { useBottomPadding } from './use-bottom-padding';

interface ScreenProps {
  children: ReactNode;
  /** A `TabHeader` or `StackHeader`, pinned above the content. */
  header?: ReactNode;
  /** Buttons pinned below the content and above the keyboard, 12 points apart. */
  footer?: ReactNode;
  /** Defaults to true. Pass false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Defaults to true. Pass false to remove the side padding of the content. */
  hasGutter?: boolean;
  /** Layout classes of the content, which is a full-height column with gaps of 12 points. */
  contentClassName?: string;
  scrollViewRef?: Ref<ScrollView>;
  testID?: string;
}

/** The frame of a screen: background, safe areas, gutter, scrolling, keyboard and toasts. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  hasGutter = true,
  contentClassName,
  scrollViewRef,
  testID,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeBottomPadding = useBottomPadding();
  const isInNavigator = use(NavigationContext) !== undefined;
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = isAboveTabBar ? SPACING.gap : safeBottomPadding;
  const contentBottomPadding = footer ? SPACING.gap : bottomPadding;
  const contentClasses = clsx('gap-gap', hasGutter && 'px-gutter', contentClassName);

  return (
    <View className="flex-1 bg-background" testID={testID}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.gap - bottomPadding}
        style={{ flex: 1, paddingTop: Math.max(insets.top + 4, SPACING.gap) }}
      >
        {header && <View className="px-gutter pb-gap">{header}</View>}
        <View className="flex-1">
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1, paddingBottom: contentBottomPadding }}
            >
              <View className={clsx('grow', contentClasses)}>{children}</View>
            </ScrollView>
          ) : (
            <View
              className={clsx('flex-1', contentClasses)}
              style={{ paddingBottom: footer || isAboveTabBar ? 0 : insets.bottom }}
            >
              {children}
            </View>
          )}
          {isInNavigator && <FocusedToastHost bottomOffset={contentBottomPadding} />}
        </View>
        {footer && (
          <View className="gap-gap px-gutter pt-2" style={{ paddingBottom: bottomPadding }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Navigators keep covered screens mounted, so only the focused screen hosts the toast. */
function FocusedToastHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  return useIsFocused() ? <ToastHost layer="screen" bottomOffset={bottomOffset} /> : null;
}
