import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/lib/theme';

import { FieldError } from './field-error';
import { FieldLabel } from './field-label';
import { Text } from './text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'multiline'> {
  /** Shown above the field. It is also the field's name for screen readers. */
  label: string;
  /** A suffix inside the field, such as "kg". */
  unit?: string;
  /** A muted note below the field. `error` replaces it. */
  hint?: string;
  error?: string;
  /** Draws the error border, also for a message that is shown elsewhere. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled input. Choose its keypad with `inputMode`: `numeric`, `decimal` or `text`. */
export function TextField({
  label,
  unit,
  hint,
  error,
  isInvalid = Boolean(error),
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <View
        className="flex-row items-center rounded-field border-2 bg-surface"
        style={{ borderColor: isInvalid ? colors.danger : idleBorderColor }}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.muted}
          cursorColor={colors.text}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={TYPOGRAPHY.heading.maxScale}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {unit && (
          <Text color="muted" weight="semibold" className="pr-3.5">
            {unit}
          </Text>
        )}
      </View>
      {error && <FieldError message={error} />}
      {hint && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPOGRAPHY.heading.fontSize,
    // The container's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
