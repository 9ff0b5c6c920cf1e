import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme';

import { Button, type ButtonAction } from './button';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import { ModalLayer } from './modal-layer';
import { Text } from './text';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  /** A verb that names the result, such as "Delete walk". */
  confirmLabel: string;
  /** The dialog stays open until the caller clears `isOpen`. */
  onConfirm: () => void;
  /** Defaults to "Cancel". Null removes the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  /** Also called for the backdrop and Android's back button. */
  onCancel: () => void;
  /** A third choice between confirm and cancel. */
  secondaryAction?: ButtonAction & { isDestructive?: boolean };
  /** Draws the confirm button in the danger colour. */
  isDestructive?: boolean;
  /** Shows a spinner in the confirm button. */
  isLoading?: boolean;
}

/** A confirmation. To show one above a `Sheet`, render it among that sheet's children. */
export function Dialog({ isOpen, ...panelProps }: DialogProps): ReactElement {
  return (
    <ModalLayer isOpen={isOpen} label={panelProps.title} onRequestClose={panelProps.onCancel}>
      <DialogPanel {...panelProps} />
    </ModalLayer>
  );
}

function DialogPanel({
  title,
  message,
  icon,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  secondaryAction,
  isDestructive = false,
  isLoading,
}: Omit<DialogProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <View className="w-full max-w-[360px] shrink overflow-hidden rounded-card border border-border bg-surface">
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View className="items-center gap-2 pb-3 pt-1">
            {icon && (
              <IconBadge icon={icon} color={isDestructive ? 'danger' : undefined} size={56} />
            )}
            <Text variant="heading" size={20} isHeader className="text-center">
              {title}
            </Text>
            {message && (
              <Text color="muted" className="text-center">
                {message}
              </Text>
            )}
          </View>
          <Button
            label={confirmLabel}
            onPress={onConfirm}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
          />
          {secondaryAction && (
            <Button
              {...secondaryAction}
              variant={secondaryAction.isDestructive ? 'danger' : 'secondary'}
            />
          )}
          {cancelLabel !== null && <Button label={cancelLabel} onPress={onCancel} variant="text" />}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  content: { gap: 8, padding: SPACING.gutter },
});
