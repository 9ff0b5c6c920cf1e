import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import { type ColorToken, FONT_FAMILIES, TYPOGRAPHY } from '@/lib/theme';

import { Card } from './card';
import { FieldError } from './field-error';
import { getFittedFontSize } from './font-scaling';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperFieldProps extends Pick<TextInputProps, 'inputMode' | 'onBlur'> {
  /** Names the input. The buttons are named "Decrease label" and "Increase label". */
  label: string;
  icon?: IconName;
  color?: ColorToken;
  /** The text of the input. The caller parses and formats it. */
  value: string;
  onChangeText: (text: string) => void;
  onDecrement: () => void;
  onIncrement: () => void;
  /** Defaults to true. False disables the − button. */
  canDecrement?: boolean;
  /** Defaults to true. False disables the + button. */
  canIncrement?: boolean;
  /** A muted line below the number. `error` replaces it. */
  caption?: string;
  error?: string;
}

/** A card with a large number that can be typed or stepped with − and +. */
export function StepperField({
  label,
  icon,
  color,
  value,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
  caption,
  error,
  ...inputProps
}: StepperFieldProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [inputWidth, setInputWidth] = useState(Infinity);
  const fontSize = getFittedFontSize(value, 'display', inputWidth);

  return (
    <Card className="items-center">
      <View className="flex-row items-center gap-2 pt-1">
        {icon && <Icon name={icon} color={color} />}
        <Text variant="heading" className="shrink">
          {label}
        </Text>
      </View>
      <View className="flex-row items-center gap-2.5 self-stretch">
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          onPress={onDecrement}
          isDisabled={!canDecrement}
        />
        <View
          className="flex-1"
          onLayout={(event) => setInputWidth(event.nativeEvent.layout.width)}
        >
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? caption}
            value={value}
            returnKeyType="done"
            selectTextOnFocus
            cursorColor={colors.text}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={TYPOGRAPHY.display.maxScale}
            style={[styles.input, { fontSize, color: colors.text }]}
            {...inputProps}
          />
        </View>
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          onPress={onIncrement}
          isDisabled={!canIncrement}
        />
      </View>
      {error && <FieldError message={error} />}
      {caption && !error && (
        <Text variant="small" color="muted" className="text-center">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 77,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.extrabold,
    // `getFittedFontSize` assumes digits of equal width.
    fontVariant: ['tabular-nums'],
    letterSpacing: -1,
    // The caret shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
