import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, SPACING } from '@/lib/theme';

import { Dialog } from './dialog';
import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { ScrollFade } from './scroll-fade';
import { Text } from './text';
import { useBottomPadding } from './use-bottom-padding';

/** A drag closes the sheet beyond this distance in points, or this velocity in points a second. */
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 800;
const SLIDE_TIMING = { duration: DURATIONS_MS.transition, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  /** The children are mounted only while the sheet is visible. */
  isOpen: boolean;
  title: string;
  /** Called for the close button, a drag down, the backdrop and Android's back button. */
  onClose: () => void;
  /** Asks "Discard changes?" before calling `onClose`. */
  hasUnsavedInput?: boolean;
  /** A column with gaps of 12 points that scrolls when it overflows. It may include a `Dialog`. */
  children: ReactNode;
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet for short input. Open one at a time: iOS presents a single modal per screen. */
export function Sheet({
  onClose,
  hasUnsavedInput = false,
  ...panelProps
}: SheetProps): ReactElement {
  const { isOpen, title } = panelProps;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard && !isOpen) setIsConfirmingDiscard(false);

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <ModalLayer isOpen={isOpen} label={title} onRequestClose={requestClose}>
      <SheetPanel {...panelProps} onClose={requestClose} />
      <Dialog
        isOpen={isConfirmingDiscard}
        title="Discard changes?"
        message="What you entered hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </ModalLayer>
  );
}

function SheetPanel({
  isOpen,
  title,
  onClose,
  children,
  footer,
}: Omit<SheetProps, 'hasUnsavedInput'>): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const { height: windowHeight } = useWindowDimensions();
  const hiddenFraction = useSharedValue(1);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    hiddenFraction.set(withTiming(isOpen ? 0 : 1, SLIDE_TIMING));
  }, [isOpen, hiddenFraction]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * windowHeight + dragDistance.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => {
      dragDistance.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      dragDistance.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.gap - bottomPadding}
      style={[styles.frame, { paddingTop: insets.top + SPACING.gap }]}
    >
      <Animated.View style={[styles.panel, slideStyle]}>
        <View
          className="shrink rounded-t-card border border-b-0 border-border bg-background"
          style={{ paddingBottom: bottomPadding }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-gutter pt-2">
              <View className="h-1 w-9 self-center rounded-full bg-muted/40" />
              <View className="mt-1 flex-row items-center gap-gap">
                <Text variant="stat" size={22} isHeader className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <View className="shrink">
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.gap : 4 }]}
            >
              {children}
            </ScrollView>
            <ScrollFade edge="top" />
            {footer && <ScrollFade edge="bottom" />}
          </View>
          {footer && <View className="gap-gap px-gutter pt-1">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // The margin moves the side borders off screen.
  panel: { flexShrink: 1, marginHorizontal: -1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
});
