import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useTheme } from '@/contexts/theme-context';
import {
  type ColorToken,
  FONT_FAMILIES,
  type FontWeight,
  type TextVariant,
  TYPOGRAPHY,
} from '@/lib/theme';

export interface TextProps extends NativeTextProps {
  /** display 56, title 28, stat 24, heading 17, body 16 (default), small 14, caption 13. */
  variant?: TextVariant;
  /** Defaults to `text`. Colour classes have no effect. */
  color?: ColorToken;
  /** Overrides the variant's weight. Font classes have no effect. */
  weight?: FontWeight;
  /** Overrides the variant's font size and scales its line height. See `getFittedFontSize`. */
  size?: number;
  /** Gives all digits the same width, for a figure that changes while it is visible. */
  isTabular?: boolean;
  /** Marks the text as a heading for screen readers. */
  isHeader?: boolean;
  /** Layout classes only, such as `text-center`, `flex-1` or `mt-2`. */
  className?: string;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  size,
  isTabular = false,
  isHeader = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const typeStyle = TYPOGRAPHY[variant];
  const fontSize = size ?? typeStyle.fontSize;
  const sizeRatio = fontSize / typeStyle.fontSize;
  const variantStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? typeStyle.weight],
    fontSize,
    lineHeight: Math.round(typeStyle.lineHeight * sizeRatio),
    letterSpacing: typeStyle.letterSpacing * sizeRatio,
    ...(isTabular && { fontVariant: ['tabular-nums'] }),
  };

  return (
    <NativeText
      role={isHeader ? 'heading' : undefined}
      maxFontSizeMultiplier={typeStyle.maxScale}
      style={[variantStyle, style]}
      {...textProps}
    />
  );
}
