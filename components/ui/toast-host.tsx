import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Toast, type ToastLayer, useHostedToast, useToast } from '@/contexts/toast-context';
import { DURATIONS_MS, SPACING } from '@/lib/theme';

import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Text } from './text';

interface ToastHostProps {
  /** The app root mounts the default, `root`. `Screen`, `Sheet` and `Dialog` mount their own. */
  layer?: ToastLayer;
  /** Shows the toast this many points above the parent's bottom edge, not below the status bar. */
  bottomOffset?: number;
}

/** Renders the current toast while no host in a nearer layer is mounted. */
export function ToastHost({ layer = 'root', bottomOffset }: ToastHostProps): ReactElement | null {
  const toast = useHostedToast(layer);
  return toast && <ToastBar key={toast.message} toast={toast} bottomOffset={bottomOffset} />;
}

function ToastBar({ toast, bottomOffset }: { toast: Toast; bottomOffset?: number }): ReactElement {
  const { hideToast } = useToast();
  const insets = useSafeAreaInsets();
  const { message, action, isPersistent } = toast;
  const position =
    bottomOffset === undefined ? { top: insets.top + SPACING.gap } : { bottom: bottomOffset };

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(DURATIONS_MS.transition)}
      style={[styles.container, position]}
    >
      <View className="flex-row flex-wrap items-center justify-end rounded-row bg-primary px-1.5 py-1">
        <Text
          role="alert"
          variant="small"
          weight="semibold"
          color="background"
          className="shrink grow basis-32 px-3 py-3"
        >
          {message}
        </Text>
        <View className="flex-row items-center">
          {action && (
            <Pressable onPress={handleActionPress} className="justify-center px-3">
              <Text variant="small" weight="extrabold" color="background" className="underline">
                {action.label}
              </Text>
            </Pressable>
          )}
          {isPersistent && (
            <IconButton icon="close" label="Dismiss" variant="primary" onPress={hideToast} />
          )}
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter },
});
