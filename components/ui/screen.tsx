import { clsx } from 'clsx';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme';

import { useIsLargeText } from './font-scaling';
import { ScrollFade } from './scroll-fade';
import { ToastHost } from './toast-host';
import { useBottomPadding } from './use-bottom-padding';
import { useIsScreenFocused } from './use-is-screen-focused';

interface ScreenProps {
  children: ReactNode;
  /** A `TabHeader` or `StackHeader`, pinned above the content. A tab's scrolls at a large font scale. */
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
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeBottomPadding = useBottomPadding();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = isAboveTabBar ? SPACING.gap : safeBottomPadding;
  const isHeaderScrolling = useIsLargeText() && isScrollable && isAboveTabBar;
  const contentTopPadding = header ? SPACING.gap : 0;
  const contentBottomPadding = footer ? SPACING.gap : bottomPadding;
  const contentClasses = clsx('gap-gap', hasGutter && 'px-gutter', contentClassName);

  return (
    <View className="flex-1 bg-background">
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.gap - bottomPadding}
        style={{ flex: 1, paddingTop: Math.max(insets.top + 4, SPACING.gap) }}
      >
        {header && !isHeaderScrolling && <View className="px-gutter pb-1">{header}</View>}
        <View className="flex-1">
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                flexGrow: 1,
                paddingTop: contentTopPadding,
                paddingBottom: contentBottomPadding,
              }}
            >
              <View className={clsx('grow', contentClasses)}>
                {isHeaderScrolling && header}
                {children}
              </View>
            </ScrollView>
          ) : (
            <View
              className={clsx('flex-1', contentClasses)}
              style={{
                paddingTop: contentTopPadding,
                paddingBottom: footer || isAboveTabBar ? 0 : insets.bottom,
              }}
            >
              {children}
            </View>
          )}
          {isScrollable && header && <ScrollFade edge="top" />}
          {isScrollable && footer && <ScrollFade edge="bottom" />}
          <FocusedToastHost bottomOffset={contentBottomPadding} />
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
  return useIsScreenFocused() ? <ToastHost layer="screen" bottomOffset={bottomOffset} /> : null;
}
